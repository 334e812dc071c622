import { isListed, type Post } from '../post';
import type { Person } from '../profile';
import type { Recipe } from '../recipe';
import type { Explanation, Found, SearchIndex } from '../search';
import { maySee, type Standing } from '../visibility';
import type { Catalogue } from './catalogue';
import type { CatalogueDocument } from './entry';

type StandingTo = (userId: string) => Standing;
type Follows = Pick<Standing, 'follows' | 'followedBy'>;

/** What the database holds now. A post or a person who is gone is missing from it. */
export type Fresh = {
  posts: ReadonlyMap<string, Post>;
  people: ReadonlyMap<string, Person>;
  isBlocked: (userId: string) => boolean;
};

export type SightSources = {
  catalogue: Catalogue;
  index: SearchIndex<CatalogueDocument>;
  likelyStandingTo: StandingTo;
  readFresh: (postIds: string[], personIds: string[]) => Promise<Fresh>;
  readFollows: (personIds: string[]) => Promise<(userId: string) => Follows>;
  readRecipes: (recipeIds: string[]) => Promise<ReadonlyMap<string, Recipe>>;
  readBlocks: (personIds: string[]) => Promise<(userId: string) => boolean>;
  /** Whether all of them are still public, each with its author and recipe. It reads no document. */
  areStillPublic: (documents: CatalogueDocument[]) => Promise<boolean>;
  now: number;
};

export function hasAudience({ visibility }: Pick<Post, 'visibility'>): boolean {
  return visibility !== 'everyone';
}

/** The catalogue as one viewer sees it during one request. It proposes, and fresh documents decide. */
export class Sight {
  readonly catalogue: Catalogue;
  readonly index: SearchIndex<CatalogueDocument>;
  /** Each part is likely until it has been read. Null for someone who is gone. */
  private readonly standings = new Map<string, Standing | null>();
  private readonly posts = new Map<string, Post | null>();
  private readonly people = new Map<string, Person | null>();
  private readonly followsRead = new Set<string>();
  private readonly refusedPostIds = new Set<string>();
  private readonly confirmedPostIds = new Set<string>();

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

  /**
   * Proposes again until every document on which the answer rests has been read and allowed. Posts
   * that it only `counts` are confirmed in bulk where they are public, which costs far fewer reads.
   */
  async settle<Answer>(
    propose: () => Answer,
    restsOn: (answer: Answer) => CatalogueDocument[],
    counts: (answer: Answer) => CatalogueDocument[] = () => [],
  ): Promise<Answer> {
    for (;;) {
      const answer = propose();
      const [documents, counted] = [restsOn(answer), counts(answer)];
      await this.read([...documents, ...(await this.unconfirmed(counted))]);
      if (documents.every(this.allowed) && counted.every(this.allowed)) return answer;
    }
  }

  /** The recipes of a settled answer's posts, by their own ids. */
  recipesOf(documents: CatalogueDocument[]): Promise<ReadonlyMap<string, Recipe>> {
    return this.sources.readRecipes(documents.flatMap(({ recipeId }) => recipeId ?? []));
  }

  /** A document of a settled answer, as it was just read. */
  found(
    document: CatalogueDocument,
    { reasons = [], missing = null, leftOut = [] }: Partial<Explanation> = {},
  ): Found {
    const { id, kind, authorId } = document;
    const author = this.people.get(authorId);
    const post = kind === 'creator' ? null : this.posts.get(id);
    if (!author || post === undefined) throw new Error(`The ${kind} ${id} was not settled.`);
    const followed = post ? null : (this.standingTo(authorId)?.follows ?? false);
    return { id, person: author, followed, post, reasons, missing, leftOut };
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

  private learn(personId: string, facts: Partial<Standing>): void {
    const standing = this.standingTo(personId);
    this.standings.set(personId, standing && { ...standing, ...facts });
  }

  /** Those of the posts that have to be read one by one. */
  private async unconfirmed(documents: CatalogueDocument[]): Promise<CatalogueDocument[]> {
    const open = documents.filter(
      (one) => !hasAudience(one) && !this.posts.has(one.id) && !this.confirmedPostIds.has(one.id),
    );
    if (open.length === 0) return documents.filter(hasAudience);
    const authorIds = open.map(({ authorId }) => authorId);
    const [isBlocked, changed] = await Promise.all([
      this.sources.readBlocks(authorIds),
      this.changedAmong(open),
    ]);
    for (const id of authorIds) this.learn(id, { blocked: isBlocked(id) });
    for (const { id } of open) this.confirmedPostIds.add(id);
    return [...changed, ...documents.filter(hasAudience)];
  }

  /** Halves the list until it has found each post that is no longer as the index knows it. */
  private async changedAmong(documents: CatalogueDocument[]): Promise<CatalogueDocument[]> {
    if (await this.sources.areStillPublic(documents)) return [];
    if (documents.length === 1) return documents;
    const middle = documents.length >> 1;
    const halves = [documents.slice(0, middle), documents.slice(middle)];
    return (await Promise.all(halves.map((half) => this.changedAmong(half)))).flat();
  }

  private async readFollows(subjects: { authorId: string }[]): Promise<void> {
    const ids = subjects.map(({ authorId }) => authorId).filter((id) => !this.followsRead.has(id));
    const followsWith = await this.sources.readFollows(ids);
    for (const id of ids) {
      this.followsRead.add(id);
      this.learn(id, followsWith(id));
    }
  }

  /** Follows are read only where they decide something: an audience, or a Follow button. */
  private async read(documents: CatalogueDocument[]): Promise<void> {
    const unread = documents.filter(({ kind, id }) => kind !== 'creator' && !this.posts.has(id));
    const personIds = documents
      .map(({ authorId }) => authorId)
      .filter((id) => !this.people.has(id));
    const [fresh] = await Promise.all([
      this.sources.readFresh(
        unread.map(({ id }) => id),
        personIds,
      ),
      this.readFollows(documents.filter((one) => one.kind === 'creator' || hasAudience(one))),
    ]);
    // The index may not have heard that a post was narrowed.
    await this.readFollows([...fresh.posts.values()].filter(hasAudience));
    for (const id of personIds) {
      const person = fresh.people.get(id) ?? null;
      this.people.set(id, person);
      if (person) this.learn(id, { blocked: fresh.isBlocked(id) });
      else this.standings.set(id, null);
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
