import { stat } from 'node:fs/promises';
import type { MissingPhoto } from '@/domain/downloads/protocol';
import { listSectionInstances } from '@/domain/forms/layout';
import { idSchema } from '@/domain/records/fields';
import { FAILED_VISIT_FIELD_KEY, isActivePhoto, type Photo } from '@/domain/records/photo';
import type { UnitOfWork } from '@/domain/sync/unit-of-work';
import labels from '@/locales/en/labels.json';
import { formatCandidateName, joinDetails } from '@/server/closeout/format-values';
import type { Closeout, CloseoutSurvey } from '@/server/closeout/load-closeout';
import type { MediaStore } from '@/server/photos/media-store';

export type CloseoutPhoto = Photo & {
  /** From 1. The PDF's caption and the ZIP's file name both start with it. */
  readonly number: number;
  readonly subject: string;
  readonly label: string;
  readonly filePath: string;
  readonly byteCount: number;
};

type PhotoField = {
  readonly answerKey: string;
  readonly label: string;
  /** The photos that the field was submitted with. Their records may not have arrived. */
  readonly photoIds: readonly string[];
};

type PhotoParent = {
  readonly id: string;
  readonly subject: string;
  readonly fields?: readonly PhotoField[];
  readonly authorId?: string;
};

function listPhotoFields({ survey, template }: CloseoutSurvey): PhotoField[] {
  return listSectionInstances(template, survey).flatMap(({ section, instanceIndex, questions }) =>
    questions
      .filter(({ field }) => field.kind === 'photo')
      .map(({ field, answerKey }) => {
        const answer = survey.values[answerKey];
        const instanceName = section?.repeatLabel
          ? `${section.repeatLabel} ${instanceIndex + 1}`
          : null;
        return {
          answerKey,
          label: joinDetails([instanceName, field.label]),
          photoIds: Array.isArray(answer)
            ? answer.flatMap((id) => idSchema.safeParse(id).data ?? [])
            : [],
        };
      }),
  );
}

function listPhotoParents({ job, surveys, assets, violations }: Closeout): PhotoParent[] {
  const failedVisitField = {
    answerKey: FAILED_VISIT_FIELD_KEY,
    label: 'Failed visit',
    photoIds: [],
  };
  return [
    { id: job.id, subject: labels.jobType[job.type], fields: [failedVisitField] },
    ...surveys.map((entry) => ({
      id: entry.survey.id,
      subject: `${formatCandidateName(entry.candidate)} survey`,
      fields: listPhotoFields(entry),
      authorId: entry.survey.authorId,
    })),
    ...assets.map(({ id, type, serial }) => ({
      id,
      subject: `${labels.assetType[type]} ${serial}`,
    })),
    ...violations.map(({ id }, index) => ({ id, subject: `Violation ${index + 1}` })),
  ];
}

/** In the order of the form's fields, and then of capture. */
function sortPhotos(photos: readonly Photo[], fields: readonly PhotoField[]): Photo[] {
  const getFieldIndex = ({ fieldKey }: Photo): number =>
    fields.findIndex(({ answerKey }) => answerKey === fieldKey);
  return photos.toSorted(
    (first, second) =>
      getFieldIndex(first) - getFieldIndex(second) ||
      (first.takenAt + first.id).localeCompare(second.takenAt + second.id),
  );
}

export async function loadPhotos(
  records: UnitOfWork,
  media: MediaStore,
  closeout: Closeout,
): Promise<{ photos: CloseoutPhoto[]; missingPhotos: MissingPhoto[] }> {
  const parents = listPhotoParents(closeout);
  await records.prefetch(
    parents.map(({ id }) => ({ entity: 'photo', field: 'parentId', value: id })),
  );
  const photos: CloseoutPhoto[] = [];
  const missingPhotos: MissingPhoto[] = [];

  for (const { id: parentId, subject, fields = [], authorId = null } of parents) {
    const parentPhotos = await records.listRecords('photo', 'parentId', parentId);
    for (const photo of sortPhotos(parentPhotos.filter(isActivePhoto), fields)) {
      const label =
        fields.find(({ answerKey }) => answerKey === photo.fieldKey)?.label ??
        labels.photoCategory[photo.category];
      const filePath = media.getFilePath(photo);
      const stats = photo.remoteUrl ? await stat(filePath).catch(() => null) : null;
      if (stats) {
        photos.push({
          ...photo,
          number: photos.length + 1,
          subject,
          label,
          filePath,
          byteCount: stats.size,
        });
      } else {
        const authorName = closeout.getUserName(photo.authorId);
        missingPhotos.push({ id: photo.id, subject, label, caption: photo.caption, authorName });
      }
    }
    const recordedIds = new Set(parentPhotos.map(({ id }) => id));
    for (const { label, photoIds } of fields) {
      for (const id of photoIds.filter((photoId) => !recordedIds.has(photoId))) {
        missingPhotos.push({
          id,
          subject,
          label,
          caption: '',
          authorName: closeout.getUserName(authorId),
        });
      }
    }
  }
  return { photos, missingPhotos };
}
