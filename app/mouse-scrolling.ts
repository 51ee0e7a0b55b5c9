/** A finger scrolls every list by itself. */
export function useMouseScrolling(): void {}
