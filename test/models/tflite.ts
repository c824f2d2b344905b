import { ByteBuffer } from 'flatbuffers';

const TENSOR_TYPES = ['float32', 'float16', 'int32', 'uint8'];

/** The parts of a .tflite file that decide where it runs. Field numbers are its schema's. */
export function describeTflite(bytes: Uint8Array) {
  const buffer = new ByteBuffer(bytes);
  const field = (table: number, index: number) => {
    const offset = buffer.__offset(table, 4 + index * 2);
    return offset ? table + offset : 0;
  };
  const slots = (table: number, index: number) => {
    const at = field(table, index);
    return Array.from(
      { length: at && buffer.__vector_len(at) },
      (_, i) => buffer.__vector(at) + i * 4,
    );
  };
  const tables = (table: number, index: number) =>
    slots(table, index).map((at) => buffer.__indirect(at));
  const ints = (table: number, index: number) =>
    slots(table, index).map((at) => buffer.readInt32(at));
  const int32 = (at: number) => at && buffer.readInt32(at);
  const int8 = (at: number) => at && buffer.readInt8(at);

  const model = buffer.__indirect(0);
  const [graph] = tables(model, 2);
  const tensors = tables(graph, 0).map((tensor) => ({
    shape: ints(tensor, 0),
    type: TENSOR_TYPES[int8(field(tensor, 1))] ?? 'other',
    isDynamic: ints(tensor, 7).includes(-1),
  }));
  return {
    ops: tables(model, 1).map((op) => ({
      code: Math.max(int8(field(op, 0)), int32(field(op, 3))),
      version: int32(field(op, 2)) || 1,
    })),
    tensors,
    inputs: ints(graph, 1).map((index) => tensors[index]),
    outputs: ints(graph, 2).map((index) => tensors[index]),
  };
}
