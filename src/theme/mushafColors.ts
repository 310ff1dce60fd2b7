/** The Mushaf is the app's one light surface: ink on paper, with gilding. */
export const mushafColors = {
  paper: '#FBF3DE',
  ink: '#231708',
  divineName: '#9C2B23',
  divineNameHighlight: 'rgba(227, 181, 90, 0.35)',
  /** Verse markers and the running head. */
  ornamentInk: '#80560F',
  gilding: '#C8943A',
  headerPanel: '#EEDBAA',
  targetTint: 'rgba(126, 78, 151, 0.14)',
  target: '#7E4E97',
} as const;
