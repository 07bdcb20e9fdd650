// Stand-ins for the events that the operating system sends. Each has one extra method that sends it.

function createSubscriptions() {
  const listeners = new Set();
  function subscribe(listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }
  return { listeners, subscribe };
}

export function createAppState() {
  const { listeners, subscribe } = createSubscriptions();
  return {
    subscribeToBackground: subscribe,
    moveToBackground: () => Promise.all([...listeners].map((listener) => listener())),
  };
}

export function createBackButton() {
  const { listeners, subscribe } = createSubscriptions();
  return { subscribe, press: () => [...listeners].at(-1)?.() };
}

export function createIncomingLinks(initialUrl = null) {
  const { listeners, subscribe } = createSubscriptions();
  return {
    getInitialUrl: async () => initialUrl,
    subscribe,
    receiveUrl: (url) => listeners.forEach((listener) => listener(url)),
  };
}
