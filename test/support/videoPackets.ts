import {createHash} from 'node:crypto';
import {ALL_FORMATS, BufferSource, EncodedPacketSink, Input} from 'mediabunny';

export const hashBytes = bytes =>
  createHash('sha1').update(bytes).digest('hex');

export function openInput(bytes) {
  return new Input({formats: ALL_FORMATS, source: new BufferSource(bytes)});
}

/** The encoded packets of a track, in decode order. */
export async function readPackets(bytes, trackType) {
  const tracks = await openInput(bytes).getTracks();
  const sink = new EncodedPacketSink(
    tracks.find(track => track.type === trackType),
  );
  const packets = [];
  for await (const {timestamp, data} of sink.packets()) {
    packets.push({timeMs: Math.round(timestamp * 1000), hash: hashBytes(data)});
  }
  return packets;
}
