import { readFile } from 'node:fs/promises';
import { buildFileName } from '@/domain/downloads/file-name';
import type { ExportSubject } from '@/domain/downloads/protocol';
import type { Closeout } from '@/server/closeout/load-closeout';
import type { CloseoutPhoto } from '@/server/closeout/load-photos';
import { generatePdf } from '@/server/closeout/pdf/generate-pdf';
import type { Report } from '@/server/closeout/report';
import type { Database } from '@/server/database/connection';
import { generateCsv } from '@/server/exports/formats/csv';
import { generateZip, type ZipEntry } from '@/server/exports/formats/zip';
import { TABLE_OPENERS } from '@/server/exports/subjects/table-openers';

export function listFileNameParts({ site, job }: Closeout): string[] {
  return [site.code, job.type, 'closeout'];
}

function getPhotoPath({ site }: Closeout, { number, subject, label }: CloseoutPhoto): string {
  return `photos/${buildFileName([site.code, String(number).padStart(3, '0'), subject, label])}.jpg`;
}

function serializeRecords(report: Report): string {
  const { org, job, site, candidates, surveys, assets, violations, getUserName } = report;
  const photos = report.photos.map((photo) => {
    const { filePath, byteCount, remoteUrl, ...record } = photo;
    return { ...record, file: getPhotoPath(report, photo) };
  });
  const data = {
    org: { id: org.id, name: org.name },
    job: {
      ...job,
      assigneeName: getUserName(job.assigneeId),
      submittedByName: getUserName(job.submittedBy),
      reviewedByName: getUserName(job.reviewedBy),
    },
    site,
    candidates,
    surveys: surveys.map(({ survey }) => survey),
    assets,
    violations,
    photos,
  };
  return JSON.stringify(data, null, 2);
}

function listTableEntries(database: Database, closeout: Closeout): ZipEntry[] {
  const subjects: [ExportSubject, string[]][] = [
    ['surveys', closeout.surveys.map(({ survey }) => survey.id)],
    ['assets', closeout.assets.map(({ id }) => id)],
    ['violations', closeout.violations.map(({ id }) => id)],
  ];
  return subjects
    .filter(([, ids]) => ids.length > 0)
    .map(([subject, ids]) => ({
      path: `data/${subject}.csv`,
      async *generateContent() {
        yield* generateCsv(await TABLE_OPENERS[subject](database, { orgId: closeout.org.id, ids }));
      },
    }));
}

export function generatePackageZip(database: Database, report: Report): AsyncGenerator<Buffer> {
  const photoEntries = report.photos.map((photo): ZipEntry => ({
    path: getPhotoPath(report, photo),
    isCompressed: true,
    async *generateContent() {
      yield await readFile(photo.filePath);
    },
  }));
  return generateZip([
    {
      path: `${buildFileName(listFileNameParts(report))}.pdf`,
      isCompressed: true,
      generateContent: () => generatePdf(report),
    },
    { path: 'data/job.json', generateContent: () => [serializeRecords(report)] },
    ...listTableEntries(database, report),
    ...photoEntries,
  ]);
}
