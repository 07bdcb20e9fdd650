function isPrefix(prefix, key) {
  return prefix.length <= key.length && prefix.every((value, index) => value === key[index]);
}

/** Holds the Skia objects of the current scene. A key is an array, compared item by item. */
export function createSceneCache() {
  let entries = [];

  const findEntry = (key) =>
    entries.find((entry) => entry.key.length === key.length && isPrefix(entry.key, key));

  return {
    /** Returns an object whose key is a prefix of `key`, and the count of the remaining items. */
    findPartialObject(key) {
      const entry = entries.findLast((candidate) => isPrefix(candidate.key, key));
      return entry && { object: entry.object, missingCount: key.length - entry.key.length };
    },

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
