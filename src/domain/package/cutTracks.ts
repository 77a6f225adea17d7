import clamp from 'lodash/clamp';
import compact from 'lodash/compact';
import {
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  type Input,
  type InputAudioTrack,
  type Output,
} from 'mediabunny';
import type {TimeRange} from '../clock/types';
import {UnusableMediaError} from '../media/mediaProblem';

/** In H.264 and HEVC, at most this many later frames are decoded before a frame. */
const MAX_REORDER_DEPTH = 16;
/** An audio packet decodes correctly only after the packet before it. */
const AUDIO_PRE_ROLL_SECONDS = 0.025;
const AAC_LC_CODEC = 'mp4a.40.2';
/** AAC-LC frames without spectral data, by channel count. */
const SILENT_AAC_FRAMES: Record<number, Uint8Array | undefined> = {
  1: Uint8Array.of(0x01, 0x18, 0x20, 0x07),
  2: Uint8Array.of(0x21, 0x10, 0x04, 0x60, 0x8c, 0x1c),
};

export interface TrackCopier {
  /** Copies packets in decode order, up to the first at or after `timeSeconds`. */
  copyUntil(timeSeconds: number): Promise<void>;
}

function shiftPacket(
  packet: EncodedPacket,
  originSeconds: number,
  endSeconds: number,
): EncodedPacket {
  const {timestamp, duration} = packet;
  return packet.clone({
    timestamp: timestamp - originSeconds,
    duration:
      timestamp < endSeconds
        ? Math.min(duration, endSeconds - timestamp)
        : duration,
  });
}

/** Adds the picture from the keyframe before `span`, which is `originSeconds`. */
export async function addVideoTrack(
  input: Input,
  output: Output,
  span: TimeRange,
): Promise<TrackCopier & {originSeconds: number}> {
  const track = await input.getPrimaryVideoTrack();
  const codec = await track?.getCodec();
  const decoderConfig = await track?.getDecoderConfig();
  if (!track || !codec || !decoderConfig) {
    throw new UnusableMediaError('unsupportedFormat');
  }
  const source = new EncodedVideoPacketSource(codec);
  output.addVideoTrack(source, {
    transformationMatrix: await track.getTransformationMatrix(),
  });

  const [startSeconds, endSeconds] = [span.startMs / 1000, span.endMs / 1000];
  const sink = new EncodedPacketSink(track);
  let packet =
    (await sink.getKeyPacket(startSeconds)) ?? (await sink.getFirstKeyPacket());
  if (!packet) {
    throw new UnusableMediaError('noPicture');
  }
  const keyframeSeconds = packet.timestamp;
  const originSeconds = clamp(keyframeSeconds, 0, startSeconds);
  // A frame after the span is written only if a frame inside it is decoded later.
  const pendingPackets: EncodedPacket[] = [];

  return {
    originSeconds,
    async copyUntil(timeSeconds) {
      while (
        packet &&
        packet.timestamp < timeSeconds &&
        pendingPackets.length <= MAX_REORDER_DEPTH
      ) {
        // The leading frames of an open GOP reference the GOP that is left out.
        if (packet.timestamp >= keyframeSeconds) {
          pendingPackets.push(shiftPacket(packet, originSeconds, endSeconds));
        }
        if (packet.timestamp < endSeconds) {
          for (const pendingPacket of pendingPackets.splice(0)) {
            await source.add(pendingPacket, {decoderConfig});
          }
        }
        packet = await sink.getNextPacket(packet);
      }
    },
  };
}

/** An iPhone stores spatial audio, which cannot be copied, beside an AAC track. */
async function findAudioTrack(input: Input): Promise<InputAudioTrack | null> {
  const primaryTrack = await input.getPrimaryAudioTrack();
  const tracks = compact([primaryTrack, ...(await input.getAudioTracks())]);
  const codecs = await Promise.all(tracks.map(track => track.getCodec()));
  return tracks.find((_track, index) => codecs[index]) ?? primaryTrack;
}

/** Data that replaces that of `packet`. Undefined for other codecs. */
function createSilence(
  packet: EncodedPacket,
  {codec, numberOfChannels}: AudioDecoderConfig,
): Uint8Array | undefined {
  if (/^pcm-[sf]/.test(codec)) {
    return new Uint8Array(packet.data.length);
  }
  return codec === AAC_LC_CODEC
    ? SILENT_AAC_FRAMES[numberOfChannels]
    : undefined;
}

/**
 * Adds the sound of `span` only. Where the codec allows, silence fills the time
 * before it, because the waveform's decoder would skip a gap. Resolves to null
 * for a video without sound.
 */
export async function addAudioTrack(
  input: Input,
  output: Output,
  span: TimeRange,
  originSeconds: number,
): Promise<TrackCopier | null> {
  const track = await findAudioTrack(input);
  if (!track) {
    return null;
  }
  const codec = await track.getCodec();
  const decoderConfig = await track.getDecoderConfig();
  if (!codec || !decoderConfig) {
    throw new UnusableMediaError('unsupportedFormat');
  }
  const source = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(source);

  const soundStartSeconds = span.startMs / 1000 - AUDIO_PRE_ROLL_SECONDS;
  const endSeconds = span.endMs / 1000;
  const sink = new EncodedPacketSink(track);
  let packet =
    (await sink.getPacket(originSeconds - AUDIO_PRE_ROLL_SECONDS)) ??
    (await sink.getFirstPacket());

  return {
    async copyUntil(timeSeconds) {
      while (packet && packet.timestamp < Math.min(timeSeconds, endSeconds)) {
        const {timestamp, duration} = packet;
        const data =
          timestamp + duration > soundStartSeconds
            ? packet.data
            : createSilence(packet, decoderConfig);
        if (data) {
          const copy = new EncodedPacket(data, 'key', timestamp, duration);
          await source.add(shiftPacket(copy, originSeconds, endSeconds), {
            decoderConfig,
          });
        }
        packet = await sink.getNextPacket(packet);
      }
    },
  };
}
