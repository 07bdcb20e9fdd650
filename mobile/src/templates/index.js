// Required on first use, which keeps the data out of start-up.
const loadCatalog = () => require('./catalog').default;

export function listTemplates(type) {
  return loadCatalog().filter((template) => template.type === type);
}

export function findTemplate(templateId) {
  return loadCatalog().find((template) => template.id === templateId);
}
