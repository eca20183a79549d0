import type { TextInputKeyPressEvent } from 'react-native';
import { haptics } from '../../../../services/device/haptics';
import { useDesk } from '../desk/context';
import { pointsSlot } from '../desk/slots';
import type { MarkTyping } from './useMarkTyping';

interface LineKeys {
  /** Saves the mark, or the answer to a question about it, and goes on. */
  finish: (answer?: string) => void;
  moveOn: () => void;
  onKeyPress: (press: TextInputKeyPressEvent) => void;
}

const ARROWS = new Map([
  ['ArrowUp', -1],
  ['ArrowDown', 1],
]);

export function useLineKeys(key: string, typing: MarkTyping, asksPoints: boolean): LineKeys {
  const { desk, cursor } = useDesk();
  const neighbour = (step: number): string | undefined => {
    const { lines } = desk.sheet;
    return lines[lines.findIndex((line) => line.key === key) + step]?.key;
  };

  function finish(answer?: string): void {
    // In a chute's list, the mark may move this line.
    const next = neighbour(1);
    if (!typing.commit(answer)) {
      haptics.error();
      return cursor.reveal(key);
    }
    if (asksPoints && desk.sheet.lineByKey.get(key)?.result?.status === 'ok') cursor.focus(pointsSlot(key));
    else cursor.moveOn(key, next);
  }

  function onKeyPress(press: TextInputKeyPressEvent): void {
    const { key: pressed, shiftKey } = press.nativeEvent as { key: string; shiftKey?: boolean };
    const step = ARROWS.get(pressed);
    const target = step && neighbour(step);
    // After a mark, Tab goes on like Enter. From an untouched field it walks through the line's buttons.
    const finishes = pressed === 'Tab' && !shiftKey && typing.reading && !typing.isAsking;
    if (target || finishes) press.preventDefault();
    if (target) cursor.moveTo(target);
    else if (finishes) finish();
  }

  return { finish, moveOn: () => cursor.moveOn(key, neighbour(1)), onKeyPress };
}
