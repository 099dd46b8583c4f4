import { useState } from 'react';

/** The state of a form sheet that edits `item`, or creates one while `item` is undefined. */
export function useEditorState<Item>() {
  // `item` outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [item, setItem] = useState<Item>();
  const [isOpen, setIsOpen] = useState(false);

  function openEditor(nextItem?: Item) {
    setItem(nextItem);
    setIsOpen(true);
  }

  return { item, isOpen, openEditor, closeEditor: () => setIsOpen(false) };
}
