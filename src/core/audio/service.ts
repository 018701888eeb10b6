import { AppError } from '../errors';
import { safeFileName } from '../media/names';
import type { BlobReader, Destination } from '../media/types';
import type { Ports } from '../ports';
import type { Device, Service, Session } from '../workspace/service';
import { unedited } from './edits';
import { outlineOf, THUMBNAIL_COLUMNS } from './outline';
import { recordingSchema, sampleRateSchema, type Recording } from './recording';
import { measureGain, renderWav } from './render';
import { framesIn, readSampleRate } from './stored';
import { hasRoomToRecord, salvageTake, Take } from './take';
import type { AudioApi, TakeRequest } from './types';
import { framesToMs, wavHeader } from './wav';

type ListeningApi = Pick<AudioApi, 'recordingUrl' | 'memoUrl'>;

interface Kept {
  title: string;
  payload: Recording;
  destination: Destination;
  locked?: boolean;
}

/** A memo that never reached its item is kept at the root of Recordings, locked if that item is. */
async function keep({ records }: Device, session: Session, { destination, ...item }: Kept): Promise<string> {
  const { itemId, folderId = null } = destination;
  const { id } = await session.items.create({
    ...item,
    kind: 'recording',
    folderId: itemId ? null : folderId,
    lockedLike: [itemId, folderId ?? undefined].find((guard) => records.row(guard)?.protected),
  });
  return id;
}

function createRecordingApi(device: Device, session: Session): Omit<AudioApi, keyof ListeningApi> {
  const { files } = device.ports;
  const takes = new Map<string, TakeRequest & { take: Take }>();

  function running(takeId: string, { ending = false } = {}): TakeRequest & { take: Take } {
    const entry = takes.get(takeId);
    if (!entry) throw new AppError('recordings.takeEnded');
    if (ending) takes.delete(takeId);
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
      takes.set(writer.id, { ...request, take: new Take(writer, request.sampleRate, files) });
      return writer.id;
    },
    appendTake: async (takeId, pcm) => running(takeId).take.append(pcm),
    async finishTake(takeId) {
      const { take, title, destination } = running(takeId, { ending: true });
      return keep(device, session, { title, destination, payload: await take.finish() });
    },
    async finishMemo(takeId) {
      const recording = await running(takeId, { ending: true }).take.finish();
      const { attachmentId, durationMs } = recording;
      return { attachmentId, durationMs, peaks: outlineOf(recording, THUMBNAIL_COLUMNS) };
    },
    discardTake: async (takeId) => running(takeId, { ending: true }).take.discard(),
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

function createListeningApi({ scheduler }: Ports, session: Session): ListeningApi {
  return {
    async recordingUrl(itemId, unchecked, name = 'recording.wav') {
      const recording = recordingSchema.parse(unchecked);
      const { sampleRate, edits } = recording;
      const openTake = (): Promise<BlobReader> => session.openAttachment(itemId, recording.attachmentId);
      const gain = await reading(openTake, async (take) =>
        edits.normalise ? measureGain(take, recording) : 1,
      );
      return session.publish(
        itemId,
        renderWav({ name: safeFileName(name, 'wav'), sampleRate, edits, gain, openTake }, scheduler),
      );
    },
    async memoUrl(itemId, attachmentId) {
      const openTake = (): Promise<BlobReader> => session.openAttachment(itemId, attachmentId);
      const memo = await reading(openTake, async (take) => {
        const sampleRate = sampleRateSchema.parse(await readSampleRate(take));
        return { sampleRate, edits: unedited(framesToMs(framesIn(take), sampleRate)) };
      });
      return session.publish(itemId, renderWav({ ...memo, name: 'memo.wav', gain: 1, openTake }, scheduler));
    },
  };
}

export function createAudioService(device: Device): Service<AudioApi> {
  return {
    connect: (session) => ({
      ...createRecordingApi(device, session),
      ...createListeningApi(device.ports, session),
    }),
    openWhileLocked: ['appendTake', 'finishTake', 'finishMemo', 'discardTake'],
    async recover(session, upload) {
      const payload = await salvageTake(upload.attachmentId, upload.reader, device.ports.scheduler);
      if (!payload) return;
      await keep(device, session, {
        title: upload.note,
        payload,
        destination: upload,
        locked: upload.protected,
      });
    },
  };
}
