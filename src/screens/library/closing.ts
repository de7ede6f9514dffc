/** Makes press handlers that close a menu before they act. */
export function closing(close: () => void) {
  return (action: () => unknown) => () => {
    close();
    action();
  };
}
