/** The colour tokens and the FaceIcon level of each outcome. */
export const OUTCOME_STYLES = {
  better: { color: 'success', surfaceColor: 'successSurface', faceLevel: 4 },
  same: { color: 'accent', surfaceColor: 'accentSurface', faceLevel: 3 },
  worse: { color: 'danger', surfaceColor: 'dangerSurface', faceLevel: 2 },
};
