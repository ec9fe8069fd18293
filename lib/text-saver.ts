import { Mutex } from 'async-mutex';

const SAVE_DELAY_MS = 400;

/** `baseText` is the text that the field held before this run of keystrokes. */
export type SaveText = (baseText: string, text: string) => Promise<void>;

interface PendingEdit {
  shownText: string;
  text: string;
  save: SaveText;
}

export interface TextSaver {
  change(edit: PendingEdit): void;
  /** Throws if saving fails. The text then stays pending. */
  flush(): Promise<void>;
  flushInBackground(): void;
}

/** Saves typed text at most `SAVE_DELAY_MS` after a keystroke, one save at a time. */
export function createTextSaver(onSettled: (error: unknown, isSaved: boolean) => void): TextSaver {
  const mutex = new Mutex();
  let pendingEdit: PendingEdit | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function takePendingEdit(): PendingEdit | null {
    const edit = pendingEdit;
    pendingEdit = null;
    clearTimeout(timer);
    timer = undefined;
    return edit;
  }

  async function savePendingEdit(): Promise<void> {
    const edit = takePendingEdit();
    if (!edit) return;
    try {
      await edit.save(edit.shownText, edit.text);
      onSettled(null, pendingEdit === null);
    } catch (error) {
      pendingEdit = { ...(pendingEdit ?? edit), shownText: edit.shownText };
      onSettled(error, false);
      throw error;
    }
  }

  const flush = (): Promise<void> => mutex.runExclusive(savePendingEdit);

  function flushInBackground(): void {
    flush().catch(() => {
      // `onSettled` has reported the error.
    });
  }

  return {
    change(edit) {
      pendingEdit = { ...edit, shownText: pendingEdit?.shownText ?? edit.shownText };
      timer ??= setTimeout(flushInBackground, SAVE_DELAY_MS);
    },
    flush,
    flushInBackground,
  };
}
