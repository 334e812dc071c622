import { isListed, type Post } from '../post';
import type { Person } from '../profile';
import type { Explanation, Found, SearchIndex } from '../search';
import { maySee, type Standing } from '../visibility';
import type { Catalogue } from './catalogue';
import type { CatalogueDocument } from './entry';

type StandingTo = (userId: string) => Standing;

/** What the database holds now. A post or a person who is gone is missing from it. */
export type Fresh = {
  posts: ReadonlyMap<string, Post>;
  people: ReadonlyMap<string, Person>;
  standingTo: StandingTo;
};

export type SightSources = {
  catalogue: Catalogue;
  index: SearchIndex<CatalogueDocument>;
  likelyStandingTo: StandingTo;
  readFresh: (postIds: string[], personIds: string[]) => Promise<Fresh>;
  now: number;
};

/** The catalogue as one viewer sees it during one request. It proposes, and fresh documents decide. */
export class Sight {
  readonly catalogue: Catalogue;
  readonly index: SearchIndex<CatalogueDocument>;
  /** Likely until the person has been read, and null for someone who is gone. */
  private readonly standings = new Map<string, Standing | null>();
  private readonly posts = new Map<string, Post | null>();
  private readonly people = new Map<string, Person | null>();
  private readonly refusedPostIds = new Set<string>();

  constructor(private readonly sources: SightSources) {
    this.catalogue = sources.catalogue;
    this.index = sources.index;
  }

  readonly allowed = (document: CatalogueDocument): boolean => {
    const standing = this.standingTo(document.authorId);
    if (!standing || !maySee(standing, document, this.sources.now)) return false;
    const mayBeRefused = this.refusedPostIds.size > 0 && document.kind !== 'creator';
    return !(mayBeRefused && this.refusedPostIds.has(document.id));
  };

  /** Proposes again until every document on which the answer rests has been read and allowed. */
  async settle<Answer>(
    propose: () => Answer,
    restsOn: (answer: Answer) => CatalogueDocument[],
  ): Promise<Answer> {
    for (;;) {
      const answer = propose();
      const documents = restsOn(answer);
      await this.read(documents);
      if (documents.every(this.allowed)) return answer;
    }
  }

  /** A document of a settled answer, as it was just read. */
  found(
    document: CatalogueDocument,
    { reasons = [], missing = null }: Partial<Explanation> = {},
  ): Found {
    const { id, kind, authorId } = document;
    const author = this.people.get(authorId);
    const post = kind === 'creator' ? null : this.posts.get(id);
    if (!author || post === undefined) throw new Error(`The ${kind} ${id} was not settled.`);
    const followed = this.standingTo(authorId)?.follows ?? false;
    return { id, person: { ...author, followed }, post, reasons, missing };
  }

  private standingTo(personId: string): Standing | null {
    let standing = this.standings.get(personId);
    if (standing === undefined) {
      standing = this.catalogue.isRemoved('person', personId)
        ? null
        : this.sources.likelyStandingTo(personId);
      this.standings.set(personId, standing);
    }
    return standing;
  }

  private async read(documents: CatalogueDocument[]): Promise<void> {
    const unread = documents.filter(({ kind, id }) => kind !== 'creator' && !this.posts.has(id));
    const personIds = documents
      .map(({ authorId }) => authorId)
      .filter((id) => !this.people.has(id));
    const fresh = await this.sources.readFresh(
      unread.map(({ id }) => id),
      personIds,
    );
    for (const id of personIds) {
      const person = fresh.people.get(id) ?? null;
      this.people.set(id, person);
      this.standings.set(id, person && fresh.standingTo(id));
    }
    for (const { id, authorId, recipeId } of unread) {
      const post = fresh.posts.get(id) ?? null;
      const standing = this.standingTo(authorId);
      this.posts.set(id, post);
      const isVisible =
        post && standing && isListed(post) && maySee(standing, post, this.sources.now);
      // A recipe that was taken off its post is private again.
      const keepsRecipe = recipeId === null || recipeId === post?.recipe?.id;
      if (!isVisible || !keepsRecipe) this.refusedPostIds.add(id);
    }
  }
}
