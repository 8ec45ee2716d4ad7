/** Fabric's shadow tree without layout: every view lies at the top left, as wide as the screen. */
export function createFabric(width) {
  let dispatch;
  let roots = [];
  const cloneOf = (node, children, props) => ({ ...node, children, props: { ...node.props, ...props } });
  const flatten = (nodes) => nodes.flatMap((node) => [node, ...flatten(node.children)]);
  const views = () => flatten(roots);
  const emit = (view, name, event) => dispatch(view.handle, name, { target: view.tag, ...event });
  const laidOut = new Set();

  const manager = {
    createNode: (tag, name, surface, props, handle) => ({ tag, name, props, handle, children: [] }),
    cloneNodeWithNewProps: (node, props) => cloneOf(node, [...node.children], props),
    cloneNodeWithNewChildren: (node, children = []) => cloneOf(node, children),
    cloneNodeWithNewChildrenAndProps: (node, ...rest) => cloneOf(node, rest[1] ? rest[0] : [], rest.at(-1)),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set, child) => set.push(child),
    completeRoot: (surface, children) => (roots = children),
    registerEventHandler: (handler) => (dispatch = handler),
    measure: (node, callback) => callback(0, 0, width, 0, 0, 0),
    setIsJSResponder() {},
    dispatchCommand() {},
  };

  function layOut() {
    for (const view of views().filter(({ tag, props }) => props?.onLayout && !laidOut.has(tag))) {
      laidOut.add(view.tag);
      emit(view, 'topLayout', { layout: { x: 0, y: 0, width, height: 0 } });
    }
  }

  /** One finger down and up on `view`, with the fields that TouchesHelper.kt sends. */
  function tap(view, pageX, pageY) {
    const touch = { identifier: 0, target: view.tag, pageX, pageY, timestamp: 1 };
    emit(view, 'topTouchStart', { ...touch, changedTouches: [touch], touches: [touch] });
    emit(view, 'topTouchEnd', { ...touch, changedTouches: [touch], touches: [] });
  }

  return { manager, views, layOut, tap };
}
