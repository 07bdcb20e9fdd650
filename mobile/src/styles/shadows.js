export const shadows = {
  card: { boxShadow: '0 1px 4px rgba(16, 24, 32, 0.14)' },
  floating: { boxShadow: '0 4px 20px rgba(16, 24, 32, 0.2)' },
};
