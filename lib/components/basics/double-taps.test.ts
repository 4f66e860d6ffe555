import { acceptsPress, welcomeRepeat } from "./double-taps";

const click = (timeStamp, pageX = 100, detail = 1) => ({
  timeStamp,
  nativeEvent: { pageX, pageY: 50, detail },
});
const touch = (timestamp, handledAt) => ({
  timeStamp: handledAt,
  nativeEvent: { pageX: 100, pageY: 50, timestamp },
});

beforeEach(welcomeRepeat);

test.each([
  ["100 ms apart", [click(0), click(100, 110)], [true, false]],
  ["350 ms apart", [click(0), click(350)], [true, false]],
  ["handled late, after a slow render", [touch(0, 0), touch(200, 900)], [true, false]],
  ["at a steady pace", [click(0), click(250), click(500)], [true, false, true]],
  ["on neighbouring controls", [click(0), click(50, 148), click(100)], [true, true, true]],
  ["from a keyboard", [click(0, 0, 0), click(50, 0, 0), undefined], [true, true, true]],
])("presses %s", (_, events, accepted) => expect(events.map(acceptsPress)).toEqual(accepted));
