const MAX_WAITING = 5;

/** Messages for the user. They wait while neither the keyboard nor the companion is there to show them. */
export function createNotices() {
  const listeners = new Set();
  let waiting = [];

  function post(message) {
    if (listeners.size > 0) listeners.forEach((listener) => listener(message));
    else if (!waiting.includes(message)) waiting = [...waiting, message].slice(-MAX_WAITING);
  }

  function subscribe(listener) {
    listeners.add(listener);
    waiting.splice(0).forEach((message) => listener(message));
    return () => {
      listeners.delete(listener);
    };
  }

  return { post, subscribe };
}
