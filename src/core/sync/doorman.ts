import type { Scheduler, Socket } from '../ports';
import { readPurpose } from './link/handshakes';
import { Wire } from './link/wire';
import type { Pairing } from './pairing';
import type { Sessions } from './sessions';

export const HANDSHAKE_MS = 15_000;
const MAX_STRANGERS = 8;

/** Takes incoming links. Until one has proved itself, it gets little time and can be pushed out by newer ones. */
export class Doorman {
  private readonly strangers = new Set<Wire>();

  constructor(
    private readonly scheduler: Scheduler,
    private readonly pairing: Pairing,
    private readonly sessions: Sessions,
  ) {}

  async admit(socket: Socket): Promise<void> {
    const wire = new Wire(socket, this.scheduler);
    if (this.strangers.size >= MAX_STRANGERS) {
      const [oldest] = this.strangers;
      if (oldest && this.strangers.delete(oldest)) oldest.close();
    }
    this.strangers.add(wire);
    const stopDeadline = this.scheduler.after(HANDSHAKE_MS, () => wire.close());
    const known = (): void => {
      stopDeadline();
      this.strangers.delete(wire);
    };
    try {
      if ((await readPurpose(wire)) === 'pair') await this.pairing.answer(wire);
      else await this.sessions.answer(wire, known);
    } catch {
      // Refusing a caller is no error of this device's. A sync or pairing that began reports its own end.
    } finally {
      known();
      wire.close();
    }
  }

  close(): void {
    for (const wire of this.strangers) wire.close();
  }
}
