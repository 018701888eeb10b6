import { AppError, hasCode, toAppError } from '../errors';
import type { Address, Ports, Service } from '../ports';
import type { Cancellation } from './cancellation';
import { Wire } from './link/wire';
import { formatAddress } from './typed';

export const SEARCH_MS = 5_000;
const CONNECT_MS = 2_500;
const MAX_CANDIDATES = 16;

export interface Search<Result> {
  /** When given, nothing else is tried. */
  typed?: Address;
  remembered?: Address;
  matches(service: Service): boolean;
  open(wire: Wire): Promise<Result>;
  /** Whether this failure of `open` means that the right device may yet be elsewhere. */
  isWrongDevice(error: AppError): boolean;
}

/** Dials one address at a time, since a phone's socket library can crash on abandoning a dial. */
export async function findDevice<Result>(
  ports: Ports,
  search: Search<Result>,
  cancellation: Cancellation,
): Promise<Result> {
  if (search.typed) return dial(ports, search.typed, search, cancellation);

  const candidates = new Candidates(ports, search);
  const release = cancellation.onCancel(() => candidates.end());
  let failure = new AppError('sync.notFound');
  try {
    for (let address = await candidates.next(); address; address = await candidates.next()) {
      try {
        return await dial(ports, address, search, cancellation);
      } catch (thrown) {
        const error = toAppError(thrown);
        if (search.isWrongDevice(error)) failure = error;
        else if (error.code !== 'sync.refused') throw error;
        else if (address !== search.remembered && failure.code === 'sync.notFound') failure = error;
      }
    }
    cancellation.check();
    throw candidates.refusal ?? failure;
  } finally {
    release();
    candidates.end();
  }
}

async function dial<Result>(
  { network, scheduler }: Ports,
  address: Address,
  search: Search<Result>,
  cancellation: Cancellation,
): Promise<Result> {
  cancellation.check();
  const socket = await network.connect(address, CONNECT_MS).catch((error: unknown) => {
    throw hasCode(error, 'sync.localNetwork') ? error : new AppError('sync.refused');
  });
  const wire = new Wire(socket, scheduler);
  const release = cancellation.onCancel((cause) => wire.close(cause));
  try {
    return await search.open(wire);
  } catch (error) {
    wire.close();
    throw error;
  } finally {
    release();
  }
}

/** The remembered address, then whatever discovery turns up before the search ends. */
class Candidates {
  /** Set when the system denied access to the local network. */
  refusal: AppError | null = null;
  private readonly waiting: Address[] = [];
  private readonly seen = new Set<string>();
  private readonly stops: (() => void)[];
  private wake: () => void = () => {};

  constructor({ network, scheduler }: Ports, search: Pick<Search<unknown>, 'remembered' | 'matches'>) {
    if (search.remembered) this.add(search.remembered);
    this.stops = [
      scheduler.after(SEARCH_MS, () => this.end()),
      network.browse(
        (service, hosts) => {
          if (search.matches(service)) for (const host of hosts) this.add({ host, port: service.port });
        },
        // Any other failure of discovery ends as "not found", which offers to type an address.
        (error) => {
          if (hasCode(error, 'sync.localNetwork')) this.refusal = error;
        },
      ),
    ];
  }

  async next(): Promise<Address | undefined> {
    if (this.waiting.length === 0 && this.stops.length > 0) {
      await new Promise<void>((resolve) => (this.wake = resolve));
    }
    return this.waiting.shift();
  }

  end(): void {
    for (const stop of this.stops.splice(0)) stop();
    this.wake();
  }

  private add(address: Address): void {
    const key = formatAddress(address);
    if (this.seen.has(key) || this.seen.size >= MAX_CANDIDATES) return;
    this.seen.add(key);
    this.waiting.push(address);
    this.wake();
  }
}
