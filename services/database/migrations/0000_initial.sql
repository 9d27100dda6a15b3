CREATE TABLE `localValue` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`state` text DEFAULT 'queued' NOT NULL,
	`id` text NOT NULL,
	`entity` text NOT NULL,
	`entityId` text NOT NULL,
	`op` text NOT NULL,
	`groupId` text,
	`updatedAt` text NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`lastError` text,
	`acknowledgedAt` text,
	`retryCursor` text,
	`result` text,
	`payload` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `outbox_state` ON `outbox` (`state`);--> statement-breakpoint
CREATE INDEX `outbox_entityId` ON `outbox` (`entityId`);--> statement-breakpoint
CREATE TABLE `serverCopy` (
	`entity` text NOT NULL,
	`entityId` text NOT NULL,
	`data` text NOT NULL,
	PRIMARY KEY(`entity`, `entityId`)
);
--> statement-breakpoint
CREATE TABLE `stagedFile` (
	`fileId` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `upload` (
	`fileId` text PRIMARY KEY NOT NULL,
	`state` text DEFAULT 'pending' NOT NULL,
	`problem` text
);
--> statement-breakpoint
CREATE INDEX `upload_state` ON `upload` (`state`);--> statement-breakpoint
CREATE TABLE `asset` (
	`siteId` text GENERATED ALWAYS AS (data ->> 'siteId') STORED NOT NULL,
	`type` text GENERATED ALWAYS AS (data ->> 'type') STORED NOT NULL,
	`status` text GENERATED ALWAYS AS (data ->> 'status') STORED NOT NULL,
	`serialKey` text GENERATED ALWAYS AS (data ->> 'serialKey') STORED NOT NULL,
	`mac` text GENERATED ALWAYS AS (data ->> 'mac') STORED,
	`make` text GENERATED ALWAYS AS (data ->> 'make') STORED NOT NULL,
	`model` text GENERATED ALWAYS AS (data ->> 'model') STORED NOT NULL,
	`lat` real GENERATED ALWAYS AS (data ->> 'lat') STORED,
	`lng` real GENERATED ALWAYS AS (data ->> 'lng') STORED,
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `asset_siteId` ON `asset` (`siteId`);--> statement-breakpoint
CREATE INDEX `asset_serialKey` ON `asset` (`serialKey`);--> statement-breakpoint
CREATE INDEX `asset_catalog` ON `asset` (`make`,`model`,`serialKey`,`mac`,`type`);--> statement-breakpoint
CREATE INDEX `asset_mac` ON `asset` (`mac`) WHERE mac is not null;--> statement-breakpoint
CREATE TABLE `candidate` (
	`siteId` text GENERATED ALWAYS AS (data ->> 'siteId') STORED NOT NULL,
	`kind` text GENERATED ALWAYS AS (data ->> 'kind') STORED NOT NULL,
	`plannedLat` real GENERATED ALWAYS AS (data ->> 'plannedLat') STORED NOT NULL,
	`plannedLng` real GENERATED ALWAYS AS (data ->> 'plannedLng') STORED NOT NULL,
	`surveyedLat` real GENERATED ALWAYS AS (data ->> 'surveyedLat') STORED,
	`surveyedLng` real GENERATED ALWAYS AS (data ->> 'surveyedLng') STORED,
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `candidate_siteId` ON `candidate` (`siteId`);--> statement-breakpoint
CREATE TABLE `formTemplate` (
	`type` text GENERATED ALWAYS AS (data ->> 'type') STORED NOT NULL,
	`version` real GENERATED ALWAYS AS (data ->> 'version') STORED NOT NULL,
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `history` (
	`entity` text GENERATED ALWAYS AS (data ->> 'entity') STORED NOT NULL,
	`entityId` text GENERATED ALWAYS AS (data ->> 'entityId') STORED NOT NULL,
	`action` text GENERATED ALWAYS AS (data ->> 'action') STORED NOT NULL,
	`actorId` text GENERATED ALWAYS AS (data ->> 'actorId') STORED NOT NULL,
	`createdAt` text GENERATED ALWAYS AS (data ->> 'createdAt') STORED NOT NULL,
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `history_entityId` ON `history` (`entityId`);--> statement-breakpoint
CREATE INDEX `history_actorId` ON `history` (`actorId`,`action`);--> statement-breakpoint
CREATE TABLE `jobAsset` (
	`jobId` text GENERATED ALWAYS AS (data ->> 'jobId') STORED NOT NULL,
	`assetId` text GENERATED ALWAYS AS (data ->> 'assetId') STORED NOT NULL,
	`action` text GENERATED ALWAYS AS (data ->> 'action') STORED NOT NULL,
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `jobAsset_jobId` ON `jobAsset` (`jobId`);--> statement-breakpoint
CREATE INDEX `jobAsset_assetId` ON `jobAsset` (`assetId`);--> statement-breakpoint
CREATE TABLE `job` (
	`siteId` text GENERATED ALWAYS AS (data ->> 'siteId') STORED NOT NULL,
	`type` text GENERATED ALWAYS AS (data ->> 'type') STORED NOT NULL,
	`status` text GENERATED ALWAYS AS (data ->> 'status') STORED NOT NULL,
	`assigneeId` text GENERATED ALWAYS AS (data ->> 'assigneeId') STORED NOT NULL,
	`dueDate` text GENERATED ALWAYS AS (data ->> 'dueDate') STORED NOT NULL,
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `job_siteId` ON `job` (`siteId`,`status`,`dueDate`);--> statement-breakpoint
CREATE INDEX `job_status` ON `job` (`status`,`dueDate`);--> statement-breakpoint
CREATE INDEX `job_assigneeId` ON `job` (`assigneeId`,`status`,`dueDate`);--> statement-breakpoint
CREATE TABLE `message` (
	`siteId` text GENERATED ALWAYS AS (data ->> 'siteId') STORED NOT NULL,
	`sentAt` text GENERATED ALWAYS AS (data ->> 'sentAt') STORED NOT NULL,
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `message_siteId` ON `message` (`siteId`,`sentAt`);--> statement-breakpoint
CREATE TABLE `notification` (
	`kind` text GENERATED ALWAYS AS (data ->> 'kind') STORED NOT NULL,
	`refId` text GENERATED ALWAYS AS (data ->> 'refId') STORED NOT NULL,
	`read` integer GENERATED ALWAYS AS (data ->> 'read') STORED NOT NULL,
	`createdAt` text GENERATED ALWAYS AS (data ->> 'createdAt') STORED NOT NULL,
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `notification_createdAt` ON `notification` (`createdAt`);--> statement-breakpoint
CREATE INDEX `notification_read` ON `notification` (`read`,`refId`);--> statement-breakpoint
CREATE TABLE `org` (
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `photo` (
	`parentType` text GENERATED ALWAYS AS (data ->> 'parentType') STORED NOT NULL,
	`parentId` text GENERATED ALWAYS AS (data ->> 'parentId') STORED NOT NULL,
	`fileId` text GENERATED ALWAYS AS (data ->> 'fileId') STORED NOT NULL,
	`remoteUrl` text GENERATED ALWAYS AS (data ->> 'remoteUrl') STORED,
	`takenAt` text GENERATED ALWAYS AS (data ->> 'takenAt') STORED NOT NULL,
	`voidReason` text GENERATED ALWAYS AS (data ->> 'voidReason') STORED,
	`deletedAt` text GENERATED ALWAYS AS (data ->> 'deletedAt') STORED,
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `photo_parentId` ON `photo` (`parentId`);--> statement-breakpoint
CREATE INDEX `photo_fileId` ON `photo` (`fileId`);--> statement-breakpoint
CREATE TABLE `site` (
	`code` text GENERATED ALWAYS AS (data ->> 'code') STORED NOT NULL,
	`codeKey` text GENERATED ALWAYS AS (data ->> 'codeKey') STORED NOT NULL,
	`name` text GENERATED ALWAYS AS (data ->> 'name') STORED NOT NULL,
	`plannedLat` real GENERATED ALWAYS AS (data ->> 'plannedLat') STORED NOT NULL,
	`plannedLng` real GENERATED ALWAYS AS (data ->> 'plannedLng') STORED NOT NULL,
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `site_codeKey` ON `site` (`codeKey`,`code`,`name`);--> statement-breakpoint
CREATE INDEX `site_position` ON `site` (`plannedLat`,`plannedLng`);--> statement-breakpoint
CREATE TABLE `surveyResponse` (
	`jobId` text GENERATED ALWAYS AS (data ->> 'jobId') STORED NOT NULL,
	`siteId` text GENERATED ALWAYS AS (data ->> 'siteId') STORED,
	`candidateId` text GENERATED ALWAYS AS (data ->> 'candidateId') STORED NOT NULL,
	`authorId` text GENERATED ALWAYS AS (data ->> 'authorId') STORED NOT NULL,
	`status` text GENERATED ALWAYS AS (data ->> 'status') STORED NOT NULL,
	`deletedAt` text GENERATED ALWAYS AS (data ->> 'deletedAt') STORED,
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `surveyResponse_jobId` ON `surveyResponse` (`jobId`);--> statement-breakpoint
CREATE INDEX `surveyResponse_siteId` ON `surveyResponse` (`siteId`);--> statement-breakpoint
CREATE INDEX `surveyResponse_status` ON `surveyResponse` (`status`);--> statement-breakpoint
CREATE TABLE `user` (
	`name` text GENERATED ALWAYS AS (data ->> 'name') STORED NOT NULL,
	`role` text GENERATED ALWAYS AS (data ->> 'role') STORED NOT NULL,
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `violation` (
	`siteId` text GENERATED ALWAYS AS (data ->> 'siteId') STORED NOT NULL,
	`candidateId` text GENERATED ALWAYS AS (data ->> 'candidateId') STORED,
	`category` text GENERATED ALWAYS AS (data ->> 'category') STORED NOT NULL,
	`severity` text GENERATED ALWAYS AS (data ->> 'severity') STORED NOT NULL,
	`voidReason` text GENERATED ALWAYS AS (data ->> 'voidReason') STORED,
	`createdAt` text GENERATED ALWAYS AS (data ->> 'createdAt') STORED NOT NULL,
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `violation_siteId` ON `violation` (`siteId`);--> statement-breakpoint
CREATE TABLE `wifiDetail` (
	`mac` text GENERATED ALWAYS AS (data ->> 'mac') STORED NOT NULL,
	`id` text PRIMARY KEY NOT NULL,
	`generation` integer DEFAULT 0 NOT NULL,
	`data` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `wifiDetail_mac` ON `wifiDetail` (`mac`);