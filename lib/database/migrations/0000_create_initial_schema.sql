CREATE TABLE `chatMessages` (
	`id` text PRIMARY KEY NOT NULL,
	`rev` integer NOT NULL,
	`updatedAt` text NOT NULL,
	`epoch` integer DEFAULT 0 NOT NULL,
	`threadId` text NOT NULL,
	`userId` text NOT NULL,
	`text` text DEFAULT '' NOT NULL,
	`photoId` text,
	`sentAt` text NOT NULL,
	`position` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `chatMessages_threadId` ON `chatMessages` (`threadId`,`position`,`userId`);--> statement-breakpoint
CREATE INDEX `chatMessages_provisional` ON `chatMessages` (`epoch`) WHERE epoch < 0;--> statement-breakpoint
CREATE TABLE `chatReadMarks` (
	`id` text PRIMARY KEY NOT NULL,
	`rev` integer NOT NULL,
	`updatedAt` text NOT NULL,
	`epoch` integer DEFAULT 0 NOT NULL,
	`threadId` text NOT NULL,
	`userId` text NOT NULL,
	`position` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE INDEX `chatReadMarks_threadId` ON `chatReadMarks` (`threadId`);--> statement-breakpoint
CREATE TABLE `chatThreads` (
	`id` text PRIMARY KEY NOT NULL,
	`rev` integer NOT NULL,
	`updatedAt` text NOT NULL,
	`epoch` integer DEFAULT 0 NOT NULL,
	`name` text DEFAULT '' NOT NULL,
	`interventionId` text,
	`memberIds` text DEFAULT '[]' NOT NULL,
	`createdById` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `conflictNotes` (
	`id` text PRIMARY KEY NOT NULL,
	`collection` text NOT NULL,
	`docId` text NOT NULL,
	`label` text NOT NULL,
	`mine` text NOT NULL,
	`baseValues` text NOT NULL,
	`editedAt` text NOT NULL,
	`keptAt` text
);
--> statement-breakpoint
CREATE INDEX `conflictNotes_docId` ON `conflictNotes` (`docId`);--> statement-breakpoint
CREATE TABLE `drafts` (
	`key` text PRIMARY KEY NOT NULL,
	`content` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `localFiles` (
	`fileKey` text PRIMARY KEY NOT NULL,
	`collection` text NOT NULL,
	`docId` text NOT NULL,
	`path` text NOT NULL,
	`size` integer NOT NULL,
	`state` text NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`transferredAt` text
);
--> statement-breakpoint
CREATE INDEX `localFiles_state` ON `localFiles` (`state`);--> statement-breakpoint
CREATE INDEX `localFiles_docId` ON `localFiles` (`docId`);--> statement-breakpoint
CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`state` text DEFAULT 'queued' NOT NULL,
	`collection` text NOT NULL,
	`docId` text NOT NULL,
	`op` text NOT NULL,
	`baseRev` integer NOT NULL,
	`payload` text NOT NULL,
	`baseValues` text NOT NULL,
	`localValues` text NOT NULL,
	`resolvesConflict` integer DEFAULT false NOT NULL,
	`label` text NOT NULL,
	`editedAt` text NOT NULL,
	`isSent` integer DEFAULT false NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`errorCode` text,
	`settledAt` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_id_unique` ON `outbox` (`id`);--> statement-breakpoint
CREATE INDEX `outbox_state` ON `outbox` (`state`,`sequence`);--> statement-breakpoint
CREATE INDEX `outbox_docId` ON `outbox` (`docId`,`state`);--> statement-breakpoint
CREATE INDEX `outbox_settledAt` ON `outbox` (`state`,`settledAt`);--> statement-breakpoint
CREATE TABLE `syncState` (
	`id` integer PRIMARY KEY NOT NULL,
	`cursor` text,
	`generation` text,
	`epoch` integer DEFAULT 0 NOT NULL,
	`isDownloading` integer DEFAULT false NOT NULL,
	`lastSyncedAt` text,
	`searchSchema` text
);
--> statement-breakpoint
CREATE TABLE `documents` (
	`id` text PRIMARY KEY NOT NULL,
	`rev` integer NOT NULL,
	`updatedAt` text NOT NULL,
	`epoch` integer DEFAULT 0 NOT NULL,
	`name` text NOT NULL,
	`mime` text NOT NULL,
	`fileKey` text NOT NULL,
	`size` integer NOT NULL,
	`interventionIds` text DEFAULT '[]' NOT NULL,
	`userId` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `documents_name` ON `documents` ("name" collate nocase);--> statement-breakpoint
CREATE TABLE `equipment` (
	`id` text PRIMARY KEY NOT NULL,
	`rev` integer NOT NULL,
	`updatedAt` text NOT NULL,
	`epoch` integer DEFAULT 0 NOT NULL,
	`name` text NOT NULL,
	`code` text DEFAULT '' NOT NULL,
	`tagId` text,
	`locationId` text,
	`parentId` text,
	`criticality` text DEFAULT 'normal' NOT NULL,
	`characteristics` text DEFAULT '[]' NOT NULL,
	`parts` text DEFAULT '[]' NOT NULL,
	`documentIds` text DEFAULT '[]' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `equipment_name` ON `equipment` ("name" collate nocase);--> statement-breakpoint
CREATE INDEX `equipment_code` ON `equipment` ("code" collate nocase);--> statement-breakpoint
CREATE INDEX `equipment_tagId` ON `equipment` ("tagId" collate nocase);--> statement-breakpoint
CREATE INDEX `equipment_locationId` ON `equipment` (`locationId`);--> statement-breakpoint
CREATE INDEX `equipment_parentId` ON `equipment` (`parentId`);--> statement-breakpoint
CREATE TABLE `activities` (
	`id` text PRIMARY KEY NOT NULL,
	`rev` integer NOT NULL,
	`updatedAt` text NOT NULL,
	`epoch` integer DEFAULT 0 NOT NULL,
	`recordId` text NOT NULL,
	`recordRev` integer NOT NULL,
	`action` text NOT NULL,
	`userId` text,
	`editedAt` text NOT NULL,
	`changes` text NOT NULL,
	`lostValues` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `activities_recordId` ON `activities` (`recordId`);--> statement-breakpoint
CREATE TABLE `interventions` (
	`id` text PRIMARY KEY NOT NULL,
	`rev` integer NOT NULL,
	`updatedAt` text NOT NULL,
	`epoch` integer DEFAULT 0 NOT NULL,
	`number` text,
	`title` text NOT NULL,
	`description` text DEFAULT '' NOT NULL,
	`equipmentId` text NOT NULL,
	`type` text DEFAULT 'corrective' NOT NULL,
	`priority` integer DEFAULT 3 NOT NULL,
	`status` text DEFAULT 'planned' NOT NULL,
	`assigneeIds` text DEFAULT '[]' NOT NULL,
	`plannedStart` text,
	`plannedEnd` text,
	`procedureId` text,
	`steps` text DEFAULT '[]' NOT NULL,
	`stepsDone` text DEFAULT '[]' NOT NULL,
	`stepTicks` text DEFAULT '[]' NOT NULL,
	`report` text DEFAULT '' NOT NULL,
	`pauseReason` text DEFAULT '' NOT NULL,
	`failureCause` text DEFAULT '' NOT NULL,
	`downtimeStart` text,
	`downtimeEnd` text,
	`signatureFileId` text,
	`signerName` text DEFAULT '' NOT NULL,
	`signedAt` text,
	`followUpOfId` text,
	`questionnaireId` text,
	`preventivePlanId` text,
	`dueDate` text,
	`missedCount` integer DEFAULT 0 NOT NULL,
	`createdById` text,
	`createdAt` text NOT NULL,
	`completedAt` text
);
--> statement-breakpoint
CREATE INDEX `interventions_createdAt` ON `interventions` (`createdAt`);--> statement-breakpoint
CREATE INDEX `interventions_preventivePlanId` ON `interventions` (`preventivePlanId`);--> statement-breakpoint
CREATE INDEX `interventions_followUpOfId` ON `interventions` (`followUpOfId`);--> statement-breakpoint
CREATE INDEX `interventions_plannedStart` ON `interventions` (`plannedStart`);--> statement-breakpoint
CREATE INDEX `interventions_completedAt` ON `interventions` (`completedAt`);--> statement-breakpoint
CREATE INDEX `interventions_plannedEnd` ON `interventions` (`plannedEnd`);--> statement-breakpoint
CREATE INDEX `interventions_dueDate` ON `interventions` (`dueDate`) WHERE "interventions"."dueDate" is not null;--> statement-breakpoint
CREATE INDEX `interventions_downtimeEnd` ON `interventions` (`downtimeEnd`) WHERE "interventions"."downtimeEnd" is not null;--> statement-breakpoint
CREATE INDEX `interventions_status` ON `interventions` (`status`,`createdAt`);--> statement-breakpoint
CREATE INDEX `interventions_equipmentId` ON `interventions` (`equipmentId`,`createdAt`);--> statement-breakpoint
CREATE TABLE `timeEntries` (
	`id` text PRIMARY KEY NOT NULL,
	`rev` integer NOT NULL,
	`updatedAt` text NOT NULL,
	`epoch` integer DEFAULT 0 NOT NULL,
	`interventionId` text NOT NULL,
	`userId` text NOT NULL,
	`start` text NOT NULL,
	`end` text
);
--> statement-breakpoint
CREATE INDEX `timeEntries_interventionId` ON `timeEntries` (`interventionId`);--> statement-breakpoint
CREATE INDEX `timeEntries_userId` ON `timeEntries` (`userId`,`end`);--> statement-breakpoint
CREATE INDEX `timeEntries_start` ON `timeEntries` (`start`);--> statement-breakpoint
CREATE INDEX `timeEntries_open` ON `timeEntries` (`userId`) WHERE "timeEntries"."end" is null;--> statement-breakpoint
CREATE TABLE `items` (
	`id` text PRIMARY KEY NOT NULL,
	`rev` integer NOT NULL,
	`updatedAt` text NOT NULL,
	`epoch` integer DEFAULT 0 NOT NULL,
	`name` text NOT NULL,
	`code` text DEFAULT '' NOT NULL,
	`unit` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `items_name` ON `items` ("name" collate nocase);--> statement-breakpoint
CREATE INDEX `items_code` ON `items` ("code" collate nocase);--> statement-breakpoint
CREATE TABLE `stockMoves` (
	`id` text PRIMARY KEY NOT NULL,
	`rev` integer NOT NULL,
	`updatedAt` text NOT NULL,
	`epoch` integer DEFAULT 0 NOT NULL,
	`itemId` text NOT NULL,
	`storeId` text NOT NULL,
	`toStoreId` text,
	`qty` real NOT NULL,
	`kind` text NOT NULL,
	`interventionId` text,
	`at` text NOT NULL,
	`userId` text NOT NULL,
	`creationNumber` integer
);
--> statement-breakpoint
CREATE INDEX `stockMoves_at` ON `stockMoves` (`at`);--> statement-breakpoint
CREATE INDEX `stockMoves_itemId` ON `stockMoves` (`itemId`,`at`);--> statement-breakpoint
CREATE INDEX `stockMoves_interventionId` ON `stockMoves` (`interventionId`);--> statement-breakpoint
CREATE TABLE `stocks` (
	`id` text PRIMARY KEY NOT NULL,
	`rev` integer NOT NULL,
	`updatedAt` text NOT NULL,
	`epoch` integer DEFAULT 0 NOT NULL,
	`itemId` text NOT NULL,
	`storeId` text NOT NULL,
	`minQty` real DEFAULT 0 NOT NULL,
	`bin` text DEFAULT '' NOT NULL,
	`qty` real DEFAULT 0 NOT NULL,
	`lastMoveNumber` integer DEFAULT 0 NOT NULL,
	`needsRecount` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `stocks_itemId` ON `stocks` (`itemId`,`storeId`);--> statement-breakpoint
CREATE INDEX `stocks_storeId` ON `stocks` (`storeId`);--> statement-breakpoint
CREATE TABLE `stores` (
	`id` text PRIMARY KEY NOT NULL,
	`rev` integer NOT NULL,
	`updatedAt` text NOT NULL,
	`epoch` integer DEFAULT 0 NOT NULL,
	`name` text NOT NULL,
	`locationId` text
);
--> statement-breakpoint
CREATE TABLE `locations` (
	`id` text PRIMARY KEY NOT NULL,
	`rev` integer NOT NULL,
	`updatedAt` text NOT NULL,
	`epoch` integer DEFAULT 0 NOT NULL,
	`name` text NOT NULL,
	`parentId` text,
	`lat` real,
	`lng` real
);
--> statement-breakpoint
CREATE INDEX `locations_parentId` ON `locations` (`parentId`);--> statement-breakpoint
CREATE TABLE `meterReadings` (
	`id` text PRIMARY KEY NOT NULL,
	`rev` integer NOT NULL,
	`updatedAt` text NOT NULL,
	`epoch` integer DEFAULT 0 NOT NULL,
	`meterId` text NOT NULL,
	`value` real NOT NULL,
	`takenAt` text NOT NULL,
	`replaced` integer DEFAULT false NOT NULL,
	`finalValue` real,
	`userId` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `meterReadings_history` ON `meterReadings` (`meterId`,`takenAt`,`replaced`,`value`);--> statement-breakpoint
CREATE TABLE `meters` (
	`id` text PRIMARY KEY NOT NULL,
	`rev` integer NOT NULL,
	`updatedAt` text NOT NULL,
	`epoch` integer DEFAULT 0 NOT NULL,
	`equipmentId` text NOT NULL,
	`name` text NOT NULL,
	`unit` text DEFAULT '' NOT NULL,
	`lastValue` real
);
--> statement-breakpoint
CREATE INDEX `meters_equipmentId` ON `meters` (`equipmentId`);--> statement-breakpoint
CREATE TABLE `notifications` (
	`id` text PRIMARY KEY NOT NULL,
	`rev` integer NOT NULL,
	`updatedAt` text NOT NULL,
	`epoch` integer DEFAULT 0 NOT NULL,
	`userId` text NOT NULL,
	`actorId` text,
	`kind` text NOT NULL,
	`refType` text NOT NULL,
	`refId` text NOT NULL,
	`label` text NOT NULL,
	`read` integer DEFAULT false NOT NULL,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `notifications_createdAt` ON `notifications` (`createdAt`);--> statement-breakpoint
CREATE INDEX `notifications_read` ON `notifications` (`read`);--> statement-breakpoint
CREATE INDEX `notifications_provisional` ON `notifications` (`epoch`) WHERE epoch < 0;--> statement-breakpoint
CREATE TABLE `accessGrants` (
	`id` text PRIMARY KEY NOT NULL,
	`rev` integer NOT NULL,
	`updatedAt` text NOT NULL,
	`epoch` integer DEFAULT 0 NOT NULL,
	`fromUserId` text NOT NULL,
	`toUserId` text NOT NULL,
	`scope` text NOT NULL,
	`scopeCollection` text,
	`right` text NOT NULL,
	`until` text NOT NULL,
	`isEnded` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `accessGrants_toUserId` ON `accessGrants` (`toUserId`);--> statement-breakpoint
CREATE TABLE `organisations` (
	`id` text PRIMARY KEY NOT NULL,
	`rev` integer NOT NULL,
	`updatedAt` text NOT NULL,
	`epoch` integer DEFAULT 0 NOT NULL,
	`code` text NOT NULL,
	`name` text NOT NULL,
	`timeZone` text NOT NULL,
	`currency` text NOT NULL,
	`enabledModules` text DEFAULT '[]' NOT NULL,
	`isNfcEnabled` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`rev` integer NOT NULL,
	`updatedAt` text NOT NULL,
	`epoch` integer DEFAULT 0 NOT NULL,
	`email` text NOT NULL,
	`displayName` text NOT NULL,
	`role` text NOT NULL,
	`isAdmin` integer DEFAULT false NOT NULL,
	`isActive` integer DEFAULT false NOT NULL,
	`locale` text NOT NULL,
	`weeklyHours` real DEFAULT 35 NOT NULL,
	`locationIds` text,
	`invitedAt` text
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`rev` integer NOT NULL,
	`updatedAt` text NOT NULL,
	`epoch` integer DEFAULT 0 NOT NULL,
	`parentType` text NOT NULL,
	`parentId` text NOT NULL,
	`fileKey` text NOT NULL,
	`userId` text NOT NULL,
	`takenAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `photos_parentId` ON `photos` (`parentId`);--> statement-breakpoint
CREATE TABLE `absences` (
	`id` text PRIMARY KEY NOT NULL,
	`rev` integer NOT NULL,
	`updatedAt` text NOT NULL,
	`epoch` integer DEFAULT 0 NOT NULL,
	`userId` text NOT NULL,
	`start` text NOT NULL,
	`end` text NOT NULL,
	`reason` text DEFAULT 'leave' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `absences_end` ON `absences` (`end`);--> statement-breakpoint
CREATE TABLE `preventivePlans` (
	`id` text PRIMARY KEY NOT NULL,
	`rev` integer NOT NULL,
	`updatedAt` text NOT NULL,
	`epoch` integer DEFAULT 0 NOT NULL,
	`title` text NOT NULL,
	`equipmentId` text NOT NULL,
	`procedureId` text,
	`questionnaireId` text,
	`assigneeId` text,
	`intervalDays` integer,
	`calendar` text,
	`meterId` text,
	`meterInterval` real,
	`firstDueDate` text,
	`leadDays` integer DEFAULT 0 NOT NULL,
	`durationMinutes` integer DEFAULT 60 NOT NULL,
	`lastDoneAt` text,
	`lastDoneValue` real,
	`occurrenceId` text NOT NULL,
	`settledDate` text,
	`skippedAt` text,
	`skippedValue` real,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `preventivePlans_equipmentId` ON `preventivePlans` (`equipmentId`);--> statement-breakpoint
CREATE TABLE `procedures` (
	`id` text PRIMARY KEY NOT NULL,
	`rev` integer NOT NULL,
	`updatedAt` text NOT NULL,
	`epoch` integer DEFAULT 0 NOT NULL,
	`name` text NOT NULL,
	`steps` text DEFAULT '[]' NOT NULL
);
--> statement-breakpoint
CREATE TABLE `questionnaireResponses` (
	`id` text PRIMARY KEY NOT NULL,
	`rev` integer NOT NULL,
	`updatedAt` text NOT NULL,
	`epoch` integer DEFAULT 0 NOT NULL,
	`questionnaireId` text NOT NULL,
	`interventionId` text NOT NULL,
	`userId` text NOT NULL,
	`title` text DEFAULT '' NOT NULL,
	`questions` text DEFAULT '[]' NOT NULL,
	`answers` text DEFAULT '[]' NOT NULL,
	`status` text DEFAULT 'submitted' NOT NULL,
	`submittedAt` text,
	`reviewerNote` text DEFAULT '' NOT NULL,
	`reviewerId` text,
	`reviewedAt` text
);
--> statement-breakpoint
CREATE INDEX `questionnaireResponses_interventionId` ON `questionnaireResponses` (`interventionId`);--> statement-breakpoint
CREATE INDEX `questionnaireResponses_questionnaireId` ON `questionnaireResponses` (`questionnaireId`,`submittedAt`);--> statement-breakpoint
CREATE INDEX `questionnaireResponses_status` ON `questionnaireResponses` (`status`,`submittedAt`);--> statement-breakpoint
CREATE TABLE `questionnaires` (
	`id` text PRIMARY KEY NOT NULL,
	`rev` integer NOT NULL,
	`updatedAt` text NOT NULL,
	`epoch` integer DEFAULT 0 NOT NULL,
	`title` text NOT NULL,
	`questions` text DEFAULT '[]' NOT NULL,
	`status` text DEFAULT 'draft' NOT NULL
);
--> statement-breakpoint
CREATE TABLE `recentScans` (
	`docId` text PRIMARY KEY NOT NULL,
	`scannedAt` text NOT NULL
);
