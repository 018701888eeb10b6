import { AppError } from '../errors';
import { safeFileName } from '../files/names';
import type { BlobReader, Destination } from '../media/types';
import type { Ports } from '../ports';
import type { Device, Service, Session } from '../workspace/service';
import { unedited } from './edits';
import { outlineOf, THUMBNAIL_COLUMNS } from './outline';
import { recordingSchema, sampleRateSchema, type Recording } from './recording';
import { measureGain, renderWav } from './render';
import { framesIn, readSampleRate } from './stored';
import { hasRoomToRecord, Take } from './take';
import type { AudioApi, TakeRequest } from './types';
import { framesToMs, wavHeader } from './wav';

type RunningTakes = Map<string, { take: Take; request: TakeRequest }>;

/** A memo that cannot reach its item is kept at the root of Recordings. */
async function keep(
  session: Session,
  title: string,
  destination: Destination,
  payload: Recording,
): Promise<string> {
  const folderId = destination.itemId ? null : (destination.folderId ?? null);
  return (await session.items.create({ kind: 'recording', folderId, title, payload })).id;
}

function createAudioApi(session: Session, takes: RunningTakes, { files, scheduler }: Ports): AudioApi {
  function running(takeId: string): { take: Take; request: TakeRequest } {
    const entry = takes.get(takeId);
    if (!entry) throw new AppError('recordings.takeEnded');
    return entry;
  }

  function ending(takeId: string): { take: Take; request: TakeRequest } {
    const entry = running(takeId);
    takes.delete(takeId);
    return entry;
  }

  return {
    async startTake(request) {
      const header = wavHeader(sampleRateSchema.parse(request.sampleRate));
      if (!(await hasRoomToRecord(files))) throw new AppError('recordings.lowStorage');
      const writer = await session.stage({
        ...request.destination,
        extension: 'wav',
        recoveryNote: request.title,
      });
      await writer.append(header);
      takes.set(writer.id, { take: new Take(writer, request.sampleRate, files), request });
      return writer.id;
    },
    appendTake: async (takeId, pcm) => running(takeId).take.append(pcm),
    async finishTake(takeId) {
      const { take, request } = ending(takeId);
      return keep(session, request.title, request.destination, await take.finish());
    },
    async finishMemo(takeId) {
      const recording = await ending(takeId).take.finish();
      const { attachmentId, durationMs } = recording;
      return { attachmentId, durationMs, peaks: outlineOf(recording, THUMBNAIL_COLUMNS) };
    },
    discardTake: async (takeId) => ending(takeId).take.discard(),
    async recordingUrl(itemId, unchecked, name = 'recording.wav') {
      const recording = recordingSchema.parse(unchecked);
      const { sampleRate, edits } = recording;
      const openTake = (): Promise<BlobReader> => session.openAttachment(itemId, recording.attachmentId);
      const gain = await reading(openTake, async (take) =>
        edits.normalise ? measureGain(take, recording) : 1,
      );
      return session.publish(
        itemId,
        renderWav({ name: safeFileName(name), sampleRate, edits, gain, openTake }, scheduler),
      );
    },
    async memoUrl(itemId, attachmentId) {
      const openTake = (): Promise<BlobReader> => session.openAttachment(itemId, attachmentId);
      const [sampleRate, frames] = await reading(
        openTake,
        async (take) => [await readSampleRate(take), framesIn(take)] as const,
      );
      const edits = unedited(framesToMs(frames, sampleRate));
      return session.publish(
        itemId,
        renderWav({ name: 'memo.wav', sampleRate, edits, gain: 1, openTake }, scheduler),
      );
    },
  };
}

async function reading<Result>(
  open: () => Promise<BlobReader>,
  work: (take: BlobReader) => Promise<Result>,
): Promise<Result> {
  const take = await open();
  try {
    return await work(take);
  } finally {
    await take.close();
  }
}

export function createAudioService({ ports }: Device): Service<AudioApi> {
  return {
    openWhileLocked: ['appendTake', 'finishTake', 'finishMemo', 'discardTake'],
    connect: (session) => createAudioApi(session, new Map(), ports),
  };
}
