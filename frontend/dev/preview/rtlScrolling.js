/**
 * A phone measures a horizontal scroll offset from the left edge. In a right-to-left layout, a
 * browser measures it from the right edge. react-native-web scrolls through `Element.scroll`.
 */
export function installLeftEdgeScrollOffsets() {
  const { scroll } = Element.prototype;
  Element.prototype.scroll = function scrollFromLeftEdge(options) {
    const isRtl = getComputedStyle(this).direction === 'rtl';
    const origin = isRtl ? this.scrollWidth - this.clientWidth : 0;
    scroll.call(this, { ...options, left: options.left - origin });
  };
}
