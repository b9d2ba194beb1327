import type {screen} from '@testing-library/react-native';

type RenderedTree = ReturnType<typeof screen.toJSON>;

/** Throws if `tree` holds a string outside <Text>: a phone refuses it, and the preview does not. */
export function assertNoRawText(tree: RenderedTree): void {
  for (const node of [tree ?? []].flat()) {
    for (const child of node.children ?? []) {
      if (typeof child !== 'string') {
        assertNoRawText(child);
      } else if (node.type !== 'Text') {
        throw new Error(`"${child}" is a child of <${node.type}>, not <Text>`);
      }
    }
  }
}
