export interface Source {
  authors: string;
  year: number | null;
  title: string;
  doi: string | null;
  /** True where the source is known only through another publication's report of it. */
  isSecondary: boolean;
}

/** A rule with no sources is coaching judgement. Its title and sentence are in the `rules` namespace under `id`. */
export interface CoachingRule {
  id: string;
  sources: Source[];
}
