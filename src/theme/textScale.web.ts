const REM = 16;

/** Browsers scale only relative units. react-native-web passes the string through to CSS. */
export function scalable(points: number, maxScale?: number): number {
  const relative = `${points / REM}rem`;
  return (maxScale ? `min(${relative}, ${points * maxScale}px)` : relative) as unknown as number;
}

const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / REM;

export function useTextScale(): number {
  return scale;
}
