import { receiveTurn } from './receive';
import { sendTurn } from './send';
import type { Turn } from './turn';

/** Only edits made during the sync could keep it going this long. They go with the next one. */
const MAX_TURNS = 32;

/** The two devices take turns to send, the caller first, until a turn each way has moved nothing. */
export async function exchange(turn: Turn, calling: boolean): Promise<void> {
  const { device, channel } = turn;
  // What cannot be encrypted or decrypted just now stays behind. The rest goes on, and the cause is told last.
  let settling: Promise<void> | undefined;
  let sending = !calling;
  for (let turns = 0, idle = 0; idle < 2 && turns < MAX_TURNS; turns++) {
    sending = !sending;
    if (sending) await Promise.allSettled([(settling = device.settler.settle())]);
    const written = await (sending ? sendTurn(turn) : receiveTurn(turn));
    idle = written > 0 ? 0 : idle + 1;
  }
  if (sending) await channel.finish();
  else channel.close();
  await settling;
}
