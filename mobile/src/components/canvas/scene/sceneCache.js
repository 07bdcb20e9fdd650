function areKeysEqual(first, second) {
  return first.length === second.length && first.every((value, index) => value === second[index]);
}

/** Holds the Skia objects of the current scene. A key is an array, compared item by item. */
export function createSceneCache() {
  let entries = [];

  const findEntry = (key) => entries.find((entry) => areKeysEqual(entry.key, key));

  return {
    findObject: (key) => findEntry(key)?.object,

    getObject(key, createObject) {
      let entry = findEntry(key);
      if (!entry) {
        entry = { key, object: createObject() };
        entries.push(entry);
      }
      entry.isUsed = true;
      return entry.object;
    },

    /** Removes and returns the objects that `getObject` has not returned since the last call. */
    takeUnusedObjects() {
      const unusedObjects = entries.filter((entry) => !entry.isUsed).map((entry) => entry.object);
      entries = entries.filter((entry) => entry.isUsed).map(({ key, object }) => ({ key, object }));
      return unusedObjects;
    },
  };
}
