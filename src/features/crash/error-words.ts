/** The words of which JavaScript engines, browsers and our libraries build their error messages. */
export const ERROR_WORDS: ReadonlySet<string> = new Set(
  `a aborted access allocation allowed already an and argument array as assign async at audio available
  be been before bounds buffer busy by call called camera can can't cannot canvas chunk circular
  clip close closed codec component configuration constructor context convert could create current
  data decode decoder decoding defined denied depth destructure detached device did directory disk
  disposed does doesn't during element empty encode encoder encoding end ended error evaluating
  exceeded exception execute exist exists expected export failed fetch fewer file find for format
  found frame from full function get has hook hooks id in index initialization input instance
  invalid is iterable json key length load loading lost many map maximum memory method missing
  model module more must name native network no not null number object of on open operation or out
  parse permission promise properties property quota range read reading recorder recording
  rejected rejection render rendered request resolve script set setting size source space stack
  start state stop storage stream string supported tensor than the this timed timeout to token too
  track type unable undefined unexpected unknown unreachable unsupported update valid value
  variable video view was wasm while with worker write`.split(/\s+/),
);
