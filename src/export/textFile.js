// Without it, Excel and Notepad read UTF-8 as the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF'

export const encodeTextFile = text => new TextEncoder().encode(BYTE_ORDER_MARK + text)
