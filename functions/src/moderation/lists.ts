import type { Page } from '@cooking/core/contract';
import { logEntrySchema } from '@cooking/core/moderation';
import type { OpenReport, RunningBoost, ShownLogEntry } from '@cooking/core/moderation';
import { reportSchema } from '@cooking/core/report';
import { loadActiveBoosts } from '../boost/store';
import { loadPeople } from '../relation/people';
import { reports } from '../report/reports';
import { parsed } from '../shared/documents';
import { newestPage } from '../shared/paging';
import { loadContent } from './content';
import { moderationLog } from './log';

const size = 50;

type Paged = { cursor: string | null };

async function loadHandles(ids: string[]): Promise<(id: string) => string | null> {
  const people = await loadPeople(ids);
  return (id) => people.get(id)?.handle ?? null;
}

export function handleListOpenReports({ cursor }: Paged): Promise<Page<OpenReport>> {
  return newestPage(reports.where('status', '==', 'open'), { cursor, size }, async (rows) => {
    const open = rows.flatMap((row) => parsed(reportSchema, row) ?? []);
    const handleOf = await loadHandles(open.flatMap((one) => [one.ownerId, one.reporterId]));
    return Promise.all(
      open.map(async (report) => ({
        ...report,
        ownerHandle: handleOf(report.ownerId),
        reporterHandle: handleOf(report.reporterId),
        content: await loadContent(report),
      })),
    );
  });
}

export async function handleListRunningBoosts(): Promise<RunningBoost[]> {
  const active = await loadActiveBoosts();
  const handleOf = await loadHandles(active.map(({ buyerId }) => buyerId));
  return Promise.all(
    active.map(async (boost) => ({
      ...boost,
      ownerHandle: handleOf(boost.buyerId),
      content: await loadContent({ targetType: 'post', targetId: boost.postId }),
    })),
  );
}

export function handleListLog({ cursor }: Paged): Promise<Page<ShownLogEntry>> {
  return newestPage(moderationLog, { cursor, size }, async (rows) => {
    const entries = rows.flatMap((row) => parsed(logEntrySchema, row) ?? []);
    const handleOf = await loadHandles(entries.flatMap((one) => [one.ownerId, one.moderatorId]));
    return entries.map((entry) => ({
      ...entry,
      ownerHandle: handleOf(entry.ownerId),
      moderatorHandle: handleOf(entry.moderatorId),
    }));
  });
}
