export function loadPrebuilt<Exports>(entry: string): Exports;
