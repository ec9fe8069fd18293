pragma user_version = 1;
CREATE TABLE `chatMessages` ( `id` text PRIMARY KEY NOT NULL, `rev` integer NOT NULL, `updatedAt` text NOT NULL, `epoch` integer DEFAULT 0 NOT NULL, `threadId` text NOT NULL, `userId` text NOT NULL, `text` text DEFAULT '' NOT NULL, `photoId` text, `sentAt` text NOT NULL, `position` integer NOT NULL );
CREATE INDEX `chatMessages_threadId` ON `chatMessages` (`threadId`,`position`,`userId`);
CREATE INDEX `chatMessages_provisional` ON `chatMessages` (`epoch`) WHERE epoch < 0;
CREATE TABLE `chatReadMarks` ( `id` text PRIMARY KEY NOT NULL, `rev` integer NOT NULL, `updatedAt` text NOT NULL, `epoch` integer DEFAULT 0 NOT NULL, `threadId` text NOT NULL, `userId` text NOT NULL, `position` integer DEFAULT 0 NOT NULL );
CREATE INDEX `chatReadMarks_threadId` ON `chatReadMarks` (`threadId`);
CREATE TABLE `chatThreads` ( `id` text PRIMARY KEY NOT NULL, `rev` integer NOT NULL, `updatedAt` text NOT NULL, `epoch` integer DEFAULT 0 NOT NULL, `name` text DEFAULT '' NOT NULL, `interventionId` text, `memberIds` text DEFAULT '[]' NOT NULL, `createdById` text NOT NULL );
CREATE TABLE `conflictNotes` ( `id` text PRIMARY KEY NOT NULL, `collection` text NOT NULL, `docId` text NOT NULL, `label` text NOT NULL, `mine` text NOT NULL, `baseValues` text NOT NULL, `editedAt` text NOT NULL, `keptAt` text );
CREATE INDEX `conflictNotes_docId` ON `conflictNotes` (`docId`);
CREATE TABLE `drafts` ( `key` text PRIMARY KEY NOT NULL, `content` text NOT NULL );
CREATE TABLE `localFiles` ( `fileKey` text PRIMARY KEY NOT NULL, `collection` text NOT NULL, `docId` text NOT NULL, `path` text NOT NULL, `size` integer NOT NULL, `state` text NOT NULL, `attempts` integer DEFAULT 0 NOT NULL, `transferredAt` text );
CREATE INDEX `localFiles_state` ON `localFiles` (`state`);
CREATE INDEX `localFiles_docId` ON `localFiles` (`docId`);
CREATE TABLE `outbox` ( `sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL, `id` text NOT NULL, `state` text DEFAULT 'queued' NOT NULL, `collection` text NOT NULL, `docId` text NOT NULL, `op` text NOT NULL, `baseRev` integer NOT NULL, `payload` text NOT NULL, `baseValues` text NOT NULL, `localValues` text NOT NULL, `resolvesConflict` integer DEFAULT false NOT NULL, `label` text NOT NULL, `editedAt` text NOT NULL, `isSent` integer DEFAULT false NOT NULL, `attempts` integer DEFAULT 0 NOT NULL, `errorCode` text, `settledAt` text );
CREATE UNIQUE INDEX `outbox_id_unique` ON `outbox` (`id`);
CREATE INDEX `outbox_state` ON `outbox` (`state`,`sequence`);
CREATE INDEX `outbox_docId` ON `outbox` (`docId`,`state`);
CREATE INDEX `outbox_settledAt` ON `outbox` (`state`,`settledAt`);
CREATE TABLE `syncState` ( `id` integer PRIMARY KEY NOT NULL, `cursor` text, `generation` text, `epoch` integer DEFAULT 0 NOT NULL, `isDownloading` integer DEFAULT false NOT NULL, `lastSyncedAt` text, `searchSchema` text );
CREATE TABLE `documents` ( `id` text PRIMARY KEY NOT NULL, `rev` integer NOT NULL, `updatedAt` text NOT NULL, `epoch` integer DEFAULT 0 NOT NULL, `name` text NOT NULL, `mime` text NOT NULL, `fileKey` text NOT NULL, `size` integer NOT NULL, `interventionIds` text DEFAULT '[]' NOT NULL, `userId` text NOT NULL );
CREATE INDEX `documents_name` ON `documents` ("name" collate nocase);
CREATE TABLE `equipment` ( `id` text PRIMARY KEY NOT NULL, `rev` integer NOT NULL, `updatedAt` text NOT NULL, `epoch` integer DEFAULT 0 NOT NULL, `name` text NOT NULL, `code` text DEFAULT '' NOT NULL, `tagId` text, `locationId` text, `parentId` text, `criticality` text DEFAULT 'normal' NOT NULL, `characteristics` text DEFAULT '[]' NOT NULL, `parts` text DEFAULT '[]' NOT NULL, `documentIds` text DEFAULT '[]' NOT NULL );
CREATE INDEX `equipment_name` ON `equipment` ("name" collate nocase);
CREATE INDEX `equipment_code` ON `equipment` ("code" collate nocase);
CREATE INDEX `equipment_tagId` ON `equipment` ("tagId" collate nocase);
CREATE INDEX `equipment_locationId` ON `equipment` (`locationId`);
CREATE INDEX `equipment_parentId` ON `equipment` (`parentId`);
CREATE TABLE `activities` ( `id` text PRIMARY KEY NOT NULL, `rev` integer NOT NULL, `updatedAt` text NOT NULL, `epoch` integer DEFAULT 0 NOT NULL, `recordId` text NOT NULL, `recordRev` integer NOT NULL, `action` text NOT NULL, `userId` text, `editedAt` text NOT NULL, `changes` text NOT NULL, `lostValues` text NOT NULL );
CREATE INDEX `activities_recordId` ON `activities` (`recordId`);
CREATE TABLE `interventions` ( `id` text PRIMARY KEY NOT NULL, `rev` integer NOT NULL, `updatedAt` text NOT NULL, `epoch` integer DEFAULT 0 NOT NULL, `number` text, `title` text NOT NULL, `description` text DEFAULT '' NOT NULL, `equipmentId` text NOT NULL, `type` text DEFAULT 'corrective' NOT NULL, `priority` integer DEFAULT 3 NOT NULL, `status` text DEFAULT 'planned' NOT NULL, `assigneeIds` text DEFAULT '[]' NOT NULL, `plannedStart` text, `plannedEnd` text, `procedureId` text, `steps` text DEFAULT '[]' NOT NULL, `stepsDone` text DEFAULT '[]' NOT NULL, `stepTicks` text DEFAULT '[]' NOT NULL, `report` text DEFAULT '' NOT NULL, `pauseReason` text DEFAULT '' NOT NULL, `failureCause` text DEFAULT '' NOT NULL, `downtimeStart` text, `downtimeEnd` text, `signatureFileId` text, `signerName` text DEFAULT '' NOT NULL, `signedAt` text, `followUpOfId` text, `questionnaireId` text, `preventivePlanId` text, `dueDate` text, `missedCount` integer DEFAULT 0 NOT NULL, `createdById` text, `createdAt` text NOT NULL, `completedAt` text );
CREATE INDEX `interventions_createdAt` ON `interventions` (`createdAt`);
CREATE INDEX `interventions_preventivePlanId` ON `interventions` (`preventivePlanId`);
CREATE INDEX `interventions_followUpOfId` ON `interventions` (`followUpOfId`);
CREATE INDEX `interventions_plannedStart` ON `interventions` (`plannedStart`);
CREATE INDEX `interventions_completedAt` ON `interventions` (`completedAt`);
CREATE INDEX `interventions_plannedEnd` ON `interventions` (`plannedEnd`);
CREATE INDEX `interventions_dueDate` ON `interventions` (`dueDate`) WHERE "interventions"."dueDate" is not null;
CREATE INDEX `interventions_downtimeEnd` ON `interventions` (`downtimeEnd`) WHERE "interventions"."downtimeEnd" is not null;
CREATE INDEX `interventions_status` ON `interventions` (`status`,`createdAt`);
CREATE INDEX `interventions_equipmentId` ON `interventions` (`equipmentId`,`createdAt`);
CREATE TABLE `timeEntries` ( `id` text PRIMARY KEY NOT NULL, `rev` integer NOT NULL, `updatedAt` text NOT NULL, `epoch` integer DEFAULT 0 NOT NULL, `interventionId` text NOT NULL, `userId` text NOT NULL, `start` text NOT NULL, `end` text );
CREATE INDEX `timeEntries_interventionId` ON `timeEntries` (`interventionId`);
CREATE INDEX `timeEntries_userId` ON `timeEntries` (`userId`,`end`);
CREATE INDEX `timeEntries_start` ON `timeEntries` (`start`);
CREATE INDEX `timeEntries_open` ON `timeEntries` (`userId`) WHERE "timeEntries"."end" is null;
CREATE TABLE `items` ( `id` text PRIMARY KEY NOT NULL, `rev` integer NOT NULL, `updatedAt` text NOT NULL, `epoch` integer DEFAULT 0 NOT NULL, `name` text NOT NULL, `code` text DEFAULT '' NOT NULL, `unit` text DEFAULT '' NOT NULL );
CREATE INDEX `items_name` ON `items` ("name" collate nocase);
CREATE INDEX `items_code` ON `items` ("code" collate nocase);
CREATE TABLE `stockMoves` ( `id` text PRIMARY KEY NOT NULL, `rev` integer NOT NULL, `updatedAt` text NOT NULL, `epoch` integer DEFAULT 0 NOT NULL, `itemId` text NOT NULL, `storeId` text NOT NULL, `toStoreId` text, `qty` real NOT NULL, `kind` text NOT NULL, `interventionId` text, `at` text NOT NULL, `userId` text NOT NULL, `creationNumber` integer );
CREATE INDEX `stockMoves_at` ON `stockMoves` (`at`);
CREATE INDEX `stockMoves_itemId` ON `stockMoves` (`itemId`,`at`);
CREATE INDEX `stockMoves_interventionId` ON `stockMoves` (`interventionId`);
CREATE TABLE `stocks` ( `id` text PRIMARY KEY NOT NULL, `rev` integer NOT NULL, `updatedAt` text NOT NULL, `epoch` integer DEFAULT 0 NOT NULL, `itemId` text NOT NULL, `storeId` text NOT NULL, `minQty` real DEFAULT 0 NOT NULL, `bin` text DEFAULT '' NOT NULL, `qty` real DEFAULT 0 NOT NULL, `lastMoveNumber` integer DEFAULT 0 NOT NULL, `needsRecount` integer DEFAULT false NOT NULL );
CREATE INDEX `stocks_itemId` ON `stocks` (`itemId`,`storeId`);
CREATE INDEX `stocks_storeId` ON `stocks` (`storeId`);
CREATE TABLE `stores` ( `id` text PRIMARY KEY NOT NULL, `rev` integer NOT NULL, `updatedAt` text NOT NULL, `epoch` integer DEFAULT 0 NOT NULL, `name` text NOT NULL, `locationId` text );
CREATE TABLE `locations` ( `id` text PRIMARY KEY NOT NULL, `rev` integer NOT NULL, `updatedAt` text NOT NULL, `epoch` integer DEFAULT 0 NOT NULL, `name` text NOT NULL, `parentId` text, `lat` real, `lng` real );
CREATE INDEX `locations_parentId` ON `locations` (`parentId`);
CREATE TABLE `meterReadings` ( `id` text PRIMARY KEY NOT NULL, `rev` integer NOT NULL, `updatedAt` text NOT NULL, `epoch` integer DEFAULT 0 NOT NULL, `meterId` text NOT NULL, `value` real NOT NULL, `takenAt` text NOT NULL, `replaced` integer DEFAULT false NOT NULL, `finalValue` real, `userId` text NOT NULL );
CREATE INDEX `meterReadings_history` ON `meterReadings` (`meterId`,`takenAt`,`replaced`,`value`);
CREATE TABLE `meters` ( `id` text PRIMARY KEY NOT NULL, `rev` integer NOT NULL, `updatedAt` text NOT NULL, `epoch` integer DEFAULT 0 NOT NULL, `equipmentId` text NOT NULL, `name` text NOT NULL, `unit` text DEFAULT '' NOT NULL, `lastValue` real );
CREATE INDEX `meters_equipmentId` ON `meters` (`equipmentId`);
CREATE TABLE `notifications` ( `id` text PRIMARY KEY NOT NULL, `rev` integer NOT NULL, `updatedAt` text NOT NULL, `epoch` integer DEFAULT 0 NOT NULL, `userId` text NOT NULL, `actorId` text, `kind` text NOT NULL, `refType` text NOT NULL, `refId` text NOT NULL, `label` text NOT NULL, `read` integer DEFAULT false NOT NULL, `createdAt` text NOT NULL );
CREATE INDEX `notifications_createdAt` ON `notifications` (`createdAt`);
CREATE INDEX `notifications_read` ON `notifications` (`read`);
CREATE INDEX `notifications_provisional` ON `notifications` (`epoch`) WHERE epoch < 0;
CREATE TABLE `accessGrants` ( `id` text PRIMARY KEY NOT NULL, `rev` integer NOT NULL, `updatedAt` text NOT NULL, `epoch` integer DEFAULT 0 NOT NULL, `fromUserId` text NOT NULL, `toUserId` text NOT NULL, `scope` text NOT NULL, `scopeCollection` text, `right` text NOT NULL, `until` text NOT NULL, `isEnded` integer DEFAULT false NOT NULL );
CREATE INDEX `accessGrants_toUserId` ON `accessGrants` (`toUserId`);
CREATE TABLE `organisations` ( `id` text PRIMARY KEY NOT NULL, `rev` integer NOT NULL, `updatedAt` text NOT NULL, `epoch` integer DEFAULT 0 NOT NULL, `code` text NOT NULL, `name` text NOT NULL, `timeZone` text NOT NULL, `currency` text NOT NULL, `enabledModules` text DEFAULT '[]' NOT NULL, `isNfcEnabled` integer DEFAULT false NOT NULL );
CREATE TABLE `users` ( `id` text PRIMARY KEY NOT NULL, `rev` integer NOT NULL, `updatedAt` text NOT NULL, `epoch` integer DEFAULT 0 NOT NULL, `email` text NOT NULL, `displayName` text NOT NULL, `role` text NOT NULL, `isAdmin` integer DEFAULT false NOT NULL, `isActive` integer DEFAULT false NOT NULL, `locale` text NOT NULL, `weeklyHours` real DEFAULT 35 NOT NULL, `locationIds` text, `invitedAt` text );
CREATE TABLE `photos` ( `id` text PRIMARY KEY NOT NULL, `rev` integer NOT NULL, `updatedAt` text NOT NULL, `epoch` integer DEFAULT 0 NOT NULL, `parentType` text NOT NULL, `parentId` text NOT NULL, `fileKey` text NOT NULL, `userId` text NOT NULL, `takenAt` text NOT NULL );
CREATE INDEX `photos_parentId` ON `photos` (`parentId`);
CREATE TABLE `absences` ( `id` text PRIMARY KEY NOT NULL, `rev` integer NOT NULL, `updatedAt` text NOT NULL, `epoch` integer DEFAULT 0 NOT NULL, `userId` text NOT NULL, `start` text NOT NULL, `end` text NOT NULL, `reason` text DEFAULT 'leave' NOT NULL );
CREATE INDEX `absences_end` ON `absences` (`end`);
CREATE TABLE `preventivePlans` ( `id` text PRIMARY KEY NOT NULL, `rev` integer NOT NULL, `updatedAt` text NOT NULL, `epoch` integer DEFAULT 0 NOT NULL, `title` text NOT NULL, `equipmentId` text NOT NULL, `procedureId` text, `questionnaireId` text, `assigneeId` text, `intervalDays` integer, `calendar` text, `meterId` text, `meterInterval` real, `firstDueDate` text, `leadDays` integer DEFAULT 0 NOT NULL, `durationMinutes` integer DEFAULT 60 NOT NULL, `lastDoneAt` text, `lastDoneValue` real, `occurrenceId` text NOT NULL, `settledDate` text, `skippedAt` text, `skippedValue` real, `createdAt` text NOT NULL );
CREATE INDEX `preventivePlans_equipmentId` ON `preventivePlans` (`equipmentId`);
CREATE TABLE `procedures` ( `id` text PRIMARY KEY NOT NULL, `rev` integer NOT NULL, `updatedAt` text NOT NULL, `epoch` integer DEFAULT 0 NOT NULL, `name` text NOT NULL, `steps` text DEFAULT '[]' NOT NULL );
CREATE TABLE `questionnaireResponses` ( `id` text PRIMARY KEY NOT NULL, `rev` integer NOT NULL, `updatedAt` text NOT NULL, `epoch` integer DEFAULT 0 NOT NULL, `questionnaireId` text NOT NULL, `interventionId` text NOT NULL, `userId` text NOT NULL, `title` text DEFAULT '' NOT NULL, `questions` text DEFAULT '[]' NOT NULL, `answers` text DEFAULT '[]' NOT NULL, `status` text DEFAULT 'submitted' NOT NULL, `submittedAt` text, `reviewerNote` text DEFAULT '' NOT NULL, `reviewerId` text, `reviewedAt` text );
CREATE INDEX `questionnaireResponses_interventionId` ON `questionnaireResponses` (`interventionId`);
CREATE INDEX `questionnaireResponses_questionnaireId` ON `questionnaireResponses` (`questionnaireId`,`submittedAt`);
CREATE INDEX `questionnaireResponses_status` ON `questionnaireResponses` (`status`,`submittedAt`);
CREATE TABLE `questionnaires` ( `id` text PRIMARY KEY NOT NULL, `rev` integer NOT NULL, `updatedAt` text NOT NULL, `epoch` integer DEFAULT 0 NOT NULL, `title` text NOT NULL, `questions` text DEFAULT '[]' NOT NULL, `status` text DEFAULT 'draft' NOT NULL );
CREATE TABLE `recentScans` ( `docId` text PRIMARY KEY NOT NULL, `scannedAt` text NOT NULL );
CREATE VIRTUAL TABLE equipmentSearch using fts5( "name", "code", content = 'equipment', columnsize = 0, tokenize = 'unicode61 remove_diacritics 2');
CREATE TRIGGER equipmentSearchInsert after insert on "equipment" begin insert into equipmentSearch (rowid, "name", "code") values (new.rowid, new."name", new."code"); end;
CREATE TRIGGER equipmentSearchDelete after delete on "equipment" begin insert into equipmentSearch (equipmentSearch, rowid, "name", "code") values ('delete', old.rowid, old."name", old."code"); end;
CREATE TRIGGER equipmentSearchUpdate after update on "equipment" when (old."name", old."code") is not (new."name", new."code") begin insert into equipmentSearch (equipmentSearch, rowid, "name", "code") values ('delete', old.rowid, old."name", old."code"); insert into equipmentSearch (rowid, "name", "code") values (new.rowid, new."name", new."code"); end;
CREATE VIRTUAL TABLE interventionsSearch using fts5( "title", "number", content = 'interventions', columnsize = 0, tokenize = 'unicode61 remove_diacritics 2');
CREATE TRIGGER interventionsSearchInsert after insert on "interventions" begin insert into interventionsSearch (rowid, "title", "number") values (new.rowid, new."title", new."number"); end;
CREATE TRIGGER interventionsSearchDelete after delete on "interventions" begin insert into interventionsSearch (interventionsSearch, rowid, "title", "number") values ('delete', old.rowid, old."title", old."number"); end;
CREATE TRIGGER interventionsSearchUpdate after update on "interventions" when (old."title", old."number") is not (new."title", new."number") begin insert into interventionsSearch (interventionsSearch, rowid, "title", "number") values ('delete', old.rowid, old."title", old."number"); insert into interventionsSearch (rowid, "title", "number") values (new.rowid, new."title", new."number"); end;
CREATE VIRTUAL TABLE locationsSearch using fts5( "name", content = 'locations', columnsize = 0, tokenize = 'unicode61 remove_diacritics 2');
CREATE TRIGGER locationsSearchInsert after insert on "locations" begin insert into locationsSearch (rowid, "name") values (new.rowid, new."name"); end;
CREATE TRIGGER locationsSearchDelete after delete on "locations" begin insert into locationsSearch (locationsSearch, rowid, "name") values ('delete', old.rowid, old."name"); end;
CREATE TRIGGER locationsSearchUpdate after update on "locations" when (old."name") is not (new."name") begin insert into locationsSearch (locationsSearch, rowid, "name") values ('delete', old.rowid, old."name"); insert into locationsSearch (rowid, "name") values (new.rowid, new."name"); end;
CREATE VIRTUAL TABLE proceduresSearch using fts5( "name", content = 'procedures', columnsize = 0, tokenize = 'unicode61 remove_diacritics 2');
CREATE TRIGGER proceduresSearchInsert after insert on "procedures" begin insert into proceduresSearch (rowid, "name") values (new.rowid, new."name"); end;
CREATE TRIGGER proceduresSearchDelete after delete on "procedures" begin insert into proceduresSearch (proceduresSearch, rowid, "name") values ('delete', old.rowid, old."name"); end;
CREATE TRIGGER proceduresSearchUpdate after update on "procedures" when (old."name") is not (new."name") begin insert into proceduresSearch (proceduresSearch, rowid, "name") values ('delete', old.rowid, old."name"); insert into proceduresSearch (rowid, "name") values (new.rowid, new."name"); end;
CREATE VIRTUAL TABLE itemsSearch using fts5( "name", "code", content = 'items', columnsize = 0, tokenize = 'unicode61 remove_diacritics 2');
CREATE TRIGGER itemsSearchInsert after insert on "items" begin insert into itemsSearch (rowid, "name", "code") values (new.rowid, new."name", new."code"); end;
CREATE TRIGGER itemsSearchDelete after delete on "items" begin insert into itemsSearch (itemsSearch, rowid, "name", "code") values ('delete', old.rowid, old."name", old."code"); end;
CREATE TRIGGER itemsSearchUpdate after update on "items" when (old."name", old."code") is not (new."name", new."code") begin insert into itemsSearch (itemsSearch, rowid, "name", "code") values ('delete', old.rowid, old."name", old."code"); insert into itemsSearch (rowid, "name", "code") values (new.rowid, new."name", new."code"); end;
CREATE VIRTUAL TABLE storesSearch using fts5( "name", content = 'stores', columnsize = 0, tokenize = 'unicode61 remove_diacritics 2');
CREATE TRIGGER storesSearchInsert after insert on "stores" begin insert into storesSearch (rowid, "name") values (new.rowid, new."name"); end;
CREATE TRIGGER storesSearchDelete after delete on "stores" begin insert into storesSearch (storesSearch, rowid, "name") values ('delete', old.rowid, old."name"); end;
CREATE TRIGGER storesSearchUpdate after update on "stores" when (old."name") is not (new."name") begin insert into storesSearch (storesSearch, rowid, "name") values ('delete', old.rowid, old."name"); insert into storesSearch (rowid, "name") values (new.rowid, new."name"); end;
CREATE VIRTUAL TABLE metersSearch using fts5( "name", content = 'meters', columnsize = 0, tokenize = 'unicode61 remove_diacritics 2');
CREATE TRIGGER metersSearchInsert after insert on "meters" begin insert into metersSearch (rowid, "name") values (new.rowid, new."name"); end;
CREATE TRIGGER metersSearchDelete after delete on "meters" begin insert into metersSearch (metersSearch, rowid, "name") values ('delete', old.rowid, old."name"); end;
CREATE TRIGGER metersSearchUpdate after update on "meters" when (old."name") is not (new."name") begin insert into metersSearch (metersSearch, rowid, "name") values ('delete', old.rowid, old."name"); insert into metersSearch (rowid, "name") values (new.rowid, new."name"); end;
CREATE VIRTUAL TABLE documentsSearch using fts5( "name", content = 'documents', columnsize = 0, tokenize = 'unicode61 remove_diacritics 2');
CREATE TRIGGER documentsSearchInsert after insert on "documents" begin insert into documentsSearch (rowid, "name") values (new.rowid, new."name"); end;
CREATE TRIGGER documentsSearchDelete after delete on "documents" begin insert into documentsSearch (documentsSearch, rowid, "name") values ('delete', old.rowid, old."name"); end;
CREATE TRIGGER documentsSearchUpdate after update on "documents" when (old."name") is not (new."name") begin insert into documentsSearch (documentsSearch, rowid, "name") values ('delete', old.rowid, old."name"); insert into documentsSearch (rowid, "name") values (new.rowid, new."name"); end;
CREATE VIRTUAL TABLE preventivePlansSearch using fts5( "title", content = 'preventivePlans', columnsize = 0, tokenize = 'unicode61 remove_diacritics 2');
CREATE TRIGGER preventivePlansSearchInsert after insert on "preventivePlans" begin insert into preventivePlansSearch (rowid, "title") values (new.rowid, new."title"); end;
CREATE TRIGGER preventivePlansSearchDelete after delete on "preventivePlans" begin insert into preventivePlansSearch (preventivePlansSearch, rowid, "title") values ('delete', old.rowid, old."title"); end;
CREATE TRIGGER preventivePlansSearchUpdate after update on "preventivePlans" when (old."title") is not (new."title") begin insert into preventivePlansSearch (preventivePlansSearch, rowid, "title") values ('delete', old.rowid, old."title"); insert into preventivePlansSearch (rowid, "title") values (new.rowid, new."title"); end;
CREATE VIRTUAL TABLE questionnairesSearch using fts5( "title", content = 'questionnaires', columnsize = 0, tokenize = 'unicode61 remove_diacritics 2');
CREATE TRIGGER questionnairesSearchInsert after insert on "questionnaires" begin insert into questionnairesSearch (rowid, "title") values (new.rowid, new."title"); end;
CREATE TRIGGER questionnairesSearchDelete after delete on "questionnaires" begin insert into questionnairesSearch (questionnairesSearch, rowid, "title") values ('delete', old.rowid, old."title"); end;
CREATE TRIGGER questionnairesSearchUpdate after update on "questionnaires" when (old."title") is not (new."title") begin insert into questionnairesSearch (questionnairesSearch, rowid, "title") values ('delete', old.rowid, old."title"); insert into questionnairesSearch (rowid, "title") values (new.rowid, new."title"); end;
CREATE VIRTUAL TABLE chatThreadsSearch using fts5( "name", content = 'chatThreads', columnsize = 0, tokenize = 'unicode61 remove_diacritics 2');
CREATE TRIGGER chatThreadsSearchInsert after insert on "chatThreads" begin insert into chatThreadsSearch (rowid, "name") values (new.rowid, new."name"); end;
CREATE TRIGGER chatThreadsSearchDelete after delete on "chatThreads" begin insert into chatThreadsSearch (chatThreadsSearch, rowid, "name") values ('delete', old.rowid, old."name"); end;
CREATE TRIGGER chatThreadsSearchUpdate after update on "chatThreads" when (old."name") is not (new."name") begin insert into chatThreadsSearch (chatThreadsSearch, rowid, "name") values ('delete', old.rowid, old."name"); insert into chatThreadsSearch (rowid, "name") values (new.rowid, new."name"); end;
CREATE VIRTUAL TABLE usersSearch using fts5( "displayName", "email", content = 'users', columnsize = 0, tokenize = 'unicode61 remove_diacritics 2');
CREATE TRIGGER usersSearchInsert after insert on "users" begin insert into usersSearch (rowid, "displayName", "email") values (new.rowid, new."displayName", new."email"); end;
CREATE TRIGGER usersSearchDelete after delete on "users" begin insert into usersSearch (usersSearch, rowid, "displayName", "email") values ('delete', old.rowid, old."displayName", old."email"); end;
CREATE TRIGGER usersSearchUpdate after update on "users" when (old."displayName", old."email") is not (new."displayName", new."email") begin insert into usersSearch (usersSearch, rowid, "displayName", "email") values ('delete', old.rowid, old."displayName", old."email"); insert into usersSearch (rowid, "displayName", "email") values (new.rowid, new."displayName", new."email"); end;
insert into "chatMessages" values
('a089405f-72b1-4281-857e-7d1ab700a55f',1,'2027-01-10T10:52:57.600Z',1,'73150394-7086-409e-ac2c-4d6d7d59dd11','cd6a15cc-5dfd-492c-8716-636ca3590a65','L’échangeur "n° 2" fuit
	O''Brien \ 100 % 🔧',NULL,'2027-01-10T10:52:57.600Z',49),
('0bddecc2-6bac-43c6-a8cf-7afc5b4bcc1b',0,'2027-01-10T10:52:59.900Z',0,'68e66ec1-de51-46f9-8eee-fb6400d06555','cd6a15cc-5dfd-492c-8716-636ca3590a65','L’échangeur "n° 2" fuit
	O''Brien \ 100 % 🔧',NULL,'2027-01-10T10:52:59.900Z',1);
insert into "chatReadMarks" values
('7aab8bbe-8424-5461-a475-833fd460a549',1,'2027-01-10T10:52:57.600Z',1,'73150394-7086-409e-ac2c-4d6d7d59dd11','cd6a15cc-5dfd-492c-8716-636ca3590a65',1),
('71756572-8db0-5c0e-9431-196cb3063116',0,'2027-01-10T10:52:59.900Z',0,'68e66ec1-de51-46f9-8eee-fb6400d06555','cd6a15cc-5dfd-492c-8716-636ca3590a65',1);
insert into "chatThreads" values
('73150394-7086-409e-ac2c-4d6d7d59dd11',1,'2027-01-10T10:52:57.600Z',1,'Shift synced',NULL,'["cd6a15cc-5dfd-492c-8716-636ca3590a65","b83d6baf-84ad-4a5b-ac6f-2d32c35a9bdf"]','cd6a15cc-5dfd-492c-8716-636ca3590a65'),
('68e66ec1-de51-46f9-8eee-fb6400d06555',0,'2027-01-10T10:52:59.900Z',0,'Shift queued',NULL,'["cd6a15cc-5dfd-492c-8716-636ca3590a65","10b25189-bb9f-4a6f-90f3-25bbfa7e2fe8"]','cd6a15cc-5dfd-492c-8716-636ca3590a65');
insert into "conflictNotes" values
('cf40218b-067d-45fd-919a-5078f7847d93/report','interventions','9d156b30-e274-4da6-8818-041f2f0efbb6','Replace seal synced','{"report":"Seal is cracked"}','{"report":""}','2027-01-10T10:52:59.548Z','2027-01-10T10:52:59.342Z');
insert into "drafts" values
('locations/new/','{"values":{"name":"Unfinished yard","parentId":null,"lat":"","lng":""},"base":null}');
insert into "localFiles" values
('76cae07a-f2bd-4e6d-8a0c-d6f3306961ed','photos','46dd2bce-8b10-4f8a-adec-1461ca0587b5','4e9fd185-4e28-4c6b-b975-8361486f55e9_cd6a15cc-5dfd-492c-8716-636ca3590a65/76cae07a-f2bd-4e6d-8a0c-d6f3306961ed.jpg',24,'uploaded',1,'2027-01-10T10:52:59.053Z'),
('f68196fe-01f4-4948-a6de-f33ae05b331f','documents','cb622d44-320e-46cc-bef7-65e68cc3eeca','4e9fd185-4e28-4c6b-b975-8361486f55e9_cd6a15cc-5dfd-492c-8716-636ca3590a65/f68196fe-01f4-4948-a6de-f33ae05b331f.pdf',24,'uploaded',1,'2027-01-10T10:52:59.118Z'),
('8f60393f-1289-4b16-b292-8442be23d818','photos','3688f573-b6c4-4f33-b929-aba3cd9b88a3','4e9fd185-4e28-4c6b-b975-8361486f55e9_cd6a15cc-5dfd-492c-8716-636ca3590a65/8f60393f-1289-4b16-b292-8442be23d818.jpg',24,'pending',0,NULL),
('c942edfe-bb43-4da2-863d-8b2523374e16','documents','70492782-b4f9-4506-b757-3f04188885e7','4e9fd185-4e28-4c6b-b975-8361486f55e9_cd6a15cc-5dfd-492c-8716-636ca3590a65/c942edfe-bb43-4da2-863d-8b2523374e16.pdf',24,'pending',0,NULL);
insert into "outbox" values
(1,'35bba51a-2c2f-4bdb-846e-b0c4f98da745','acknowledged','items','210e7e27-d141-4db7-a998-9d7835040245','upsert',0,'{"name":"Joint synced","code":"0042","unit":"m"}','{}','{}',0,'Joint synced','2027-01-10T10:52:57.482Z',1,0,NULL,'2027-01-10T10:52:58.794Z'),
(2,'33eeb250-bafa-4637-b42f-b63acf361d78','acknowledged','stores','89ad4850-d450-44f4-a459-ee740d60878b','upsert',0,'{"name":"Store synced"}','{}','{}',0,'Store synced','2027-01-10T10:52:57.482Z',1,0,NULL,'2027-01-10T10:52:58.794Z'),
(3,'87c038db-651b-48a9-8abc-c104c2c81440','acknowledged','stocks','c3bd03fe-8ed9-570a-aafd-129bea2db907','upsert',0,'{"itemId":"210e7e27-d141-4db7-a998-9d7835040245","storeId":"89ad4850-d450-44f4-a459-ee740d60878b","minQty":0.5,"bin":"A-1"}','{}','{}',0,'','2027-01-10T10:52:57.482Z',1,0,NULL,'2027-01-10T10:52:58.794Z'),
(4,'52626081-6e2c-42be-85cf-ff70621ee954','acknowledged','stockMoves','c8ca86a3-816f-478e-afee-7870e6143733','upsert',0,'{"itemId":"210e7e27-d141-4db7-a998-9d7835040245","storeId":"89ad4850-d450-44f4-a459-ee740d60878b","kind":"count","qty":7.1234,"at":"2027-01-10T10:52:57.482Z"}','{}','{"userId":"cd6a15cc-5dfd-492c-8716-636ca3590a65"}',0,'','2027-01-10T10:52:57.482Z',1,0,NULL,'2027-01-10T10:52:58.794Z'),
(5,'de6b6bc4-bff9-4fca-935b-dcbd6a54b28b','acknowledged','locations','f3dd82a5-4ac2-42a6-8047-58ed84cb66f2','upsert',0,'{"name":"Hall synced","lat":48.8,"lng":2.3}','{}','{}',0,'Hall synced','2027-01-10T10:52:57.482Z',1,0,NULL,'2027-01-10T10:52:58.794Z'),
(6,'b6810326-5d4b-4024-b384-fed4e1fa727c','acknowledged','equipment','4b6aefa1-9e91-432c-baf5-c22df717d5e3','upsert',0,'{"name":"Échangeur synced","code":"PMP-synced","locationId":"f3dd82a5-4ac2-42a6-8047-58ed84cb66f2","characteristics":[{"key":"Power","value":"7.5 kW"}],"parts":[{"itemId":"210e7e27-d141-4db7-a998-9d7835040245","qty":2}]}','{}','{}',0,'Échangeur synced','2027-01-10T10:52:57.482Z',1,0,NULL,'2027-01-10T10:52:58.794Z'),
(7,'2ab3b5bc-dc09-4387-8e0f-ad0f7b4447da','acknowledged','meters','67f7301d-87aa-4b03-8848-121e4d17360c','upsert',0,'{"equipmentId":"4b6aefa1-9e91-432c-baf5-c22df717d5e3","name":"Hours synced","unit":"h"}','{}','{}',0,'Hours synced','2027-01-10T10:52:57.482Z',1,0,NULL,'2027-01-10T10:52:58.794Z'),
(8,'d5650c63-5d68-4559-8e1a-4720b0a80f1a','acknowledged','meterReadings','ba95900b-565a-471b-8370-02d61c188f23','upsert',0,'{"meterId":"67f7301d-87aa-4b03-8848-121e4d17360c","value":1200.5,"takenAt":"2027-01-10T10:52:57.482Z"}','{}','{"userId":"cd6a15cc-5dfd-492c-8716-636ca3590a65"}',0,'','2027-01-10T10:52:57.482Z',1,0,NULL,'2027-01-10T10:52:58.794Z'),
(9,'32de1b7c-fe01-433e-b161-0e30e22fef49','acknowledged','users','b83d6baf-84ad-4a5b-ac6f-2d32c35a9bdf','upsert',0,'{"email":"synced@example.org","displayName":"Léa synced","role":"technician","locale":"fr"}','{}','{}',0,'Léa synced','2027-01-10T10:52:57.482Z',1,0,NULL,'2027-01-10T10:52:58.794Z'),
(10,'6b1b25ab-0364-476f-acd0-25ab7588bda8','acknowledged','absences','e1e7db6d-ffae-49a0-a263-b4fbdc0ba185','upsert',0,'{"userId":"b83d6baf-84ad-4a5b-ac6f-2d32c35a9bdf","start":"2026-11-01","end":"2026-11-02"}','{}','{}',0,'','2027-01-10T10:52:57.482Z',1,0,NULL,'2027-01-10T10:52:58.794Z'),
(11,'745ce968-6c5e-4500-84a0-09eedd00739a','acknowledged','accessGrants','a0a8082e-5067-4d60-a73d-a1fca5f2bf39','upsert',0,'{"toUserId":"b83d6baf-84ad-4a5b-ac6f-2d32c35a9bdf","scope":"4b6aefa1-9e91-432c-baf5-c22df717d5e3","right":"view","until":"2999-01-01T00:00:00.000Z"}','{}','{"fromUserId":"cd6a15cc-5dfd-492c-8716-636ca3590a65"}',0,'','2027-01-10T10:52:57.482Z',1,0,NULL,'2027-01-10T10:52:58.794Z'),
(12,'a87f1f00-4182-4b1a-a65f-832dfc14eb63','acknowledged','chatThreads','73150394-7086-409e-ac2c-4d6d7d59dd11','upsert',0,'{"name":"Shift synced","memberIds":["cd6a15cc-5dfd-492c-8716-636ca3590a65","b83d6baf-84ad-4a5b-ac6f-2d32c35a9bdf"]}','{}','{"createdById":"cd6a15cc-5dfd-492c-8716-636ca3590a65"}',0,'Shift synced','2027-01-10T10:52:57.482Z',1,0,NULL,'2027-01-10T10:52:58.794Z'),
(13,'cae5fde3-0c9d-4d62-9101-ab3377a98cdc','acknowledged','chatMessages','a089405f-72b1-4281-857e-7d1ab700a55f','upsert',0,'{"threadId":"73150394-7086-409e-ac2c-4d6d7d59dd11","text":"L’échangeur \"n° 2\" fuit\n\tO''Brien \\ 100 % 🔧"}','{}','{"userId":"cd6a15cc-5dfd-492c-8716-636ca3590a65","sentAt":"2027-01-10T10:52:57.482Z","position":1}',0,'','2027-01-10T10:52:57.482Z',1,0,NULL,'2027-01-10T10:52:58.794Z'),
(14,'deb450cf-3228-48ac-9e61-984e61ceba91','acknowledged','chatReadMarks','7aab8bbe-8424-5461-a475-833fd460a549','upsert',0,'{"threadId":"73150394-7086-409e-ac2c-4d6d7d59dd11","position":1}','{}','{"userId":"cd6a15cc-5dfd-492c-8716-636ca3590a65"}',0,'','2027-01-10T10:52:57.482Z',1,0,NULL,'2027-01-10T10:52:58.794Z'),
(15,'6584627d-b552-4b81-af54-9d61222814ed','acknowledged','procedures','ebaabc14-a1f4-40dc-a5a3-6c54b4ccb341','upsert',0,'{"name":"Greasing synced","steps":[{"id":"lock-out","text":"Lock out","required":true}]}','{}','{}',0,'Greasing synced','2027-01-10T10:52:57.482Z',1,0,NULL,'2027-01-10T10:52:58.794Z'),
(16,'27715d9b-9b07-4b0f-8118-1655ab85bbeb','acknowledged','questionnaires','d81e8ed8-4db7-4145-9839-1bc17537b5ab','upsert',0,'{"title":"Check synced","questions":[{"id":"noise","type":"text","label":"Noise?","required":true,"options":[],"acceptableAnswers":[],"min":null,"max":null,"unit":""}],"status":"published"}','{}','{}',0,'Check synced','2027-01-10T10:52:57.482Z',1,0,NULL,'2027-01-10T10:52:58.794Z'),
(17,'1a451e64-33e4-4f62-95cb-70fcac971a82','acknowledged','interventions','9d156b30-e274-4da6-8818-041f2f0efbb6','upsert',0,'{"title":"Replace seal synced","description":"L’échangeur \"n° 2\" fuit\n\tO''Brien \\ 100 % 🔧","status":"assigned","assigneeIds":["cd6a15cc-5dfd-492c-8716-636ca3590a65"],"plannedStart":"2027-01-10T10:52:57.482Z","plannedEnd":"2027-01-10T10:52:57.482Z","equipmentId":"4b6aefa1-9e91-432c-baf5-c22df717d5e3","procedureId":"ebaabc14-a1f4-40dc-a5a3-6c54b4ccb341","steps":[{"id":"lock-out","text":"Lock out","required":true}],"questionnaireId":"d81e8ed8-4db7-4145-9839-1bc17537b5ab"}','{}','{"createdById":"cd6a15cc-5dfd-492c-8716-636ca3590a65","createdAt":"2027-01-10T10:52:57.482Z"}',0,'Replace seal synced','2027-01-10T10:52:57.482Z',1,0,NULL,'2027-01-10T10:52:58.794Z'),
(18,'d0ccb347-eb09-4246-8f0e-a0727c50d5d4','acknowledged','timeEntries','b5149a03-54fe-4613-beda-30186e177443','upsert',0,'{"interventionId":"9d156b30-e274-4da6-8818-041f2f0efbb6","start":"2027-01-10T10:52:57.482Z","end":"2027-01-10T10:52:57.482Z"}','{}','{"userId":"cd6a15cc-5dfd-492c-8716-636ca3590a65"}',0,'','2027-01-10T10:52:57.482Z',1,0,NULL,'2027-01-10T10:52:58.794Z'),
(19,'1c1d02da-cb91-400c-a909-714558646198','acknowledged','questionnaireResponses','8987ee24-184d-4f5a-8464-2eaf781f7c56','upsert',0,'{"title":"Check synced","questions":[{"id":"noise","type":"text","label":"Noise?","required":true,"options":[],"acceptableAnswers":[],"min":null,"max":null,"unit":""}],"questionnaireId":"d81e8ed8-4db7-4145-9839-1bc17537b5ab","interventionId":"9d156b30-e274-4da6-8818-041f2f0efbb6","answers":[{"questionId":"noise","value":"None"}]}','{}','{"userId":"cd6a15cc-5dfd-492c-8716-636ca3590a65"}',0,'Check synced','2027-01-10T10:52:57.482Z',1,0,NULL,'2027-01-10T10:52:58.794Z'),
(20,'ec304b06-65fc-46df-aead-28987c148528','acknowledged','preventivePlans','f2fe5d9d-f2fa-42fc-9d6d-0719ed1ed9c0','upsert',0,'{"title":"Grease synced","equipmentId":"4b6aefa1-9e91-432c-baf5-c22df717d5e3","procedureId":"ebaabc14-a1f4-40dc-a5a3-6c54b4ccb341","intervalDays":7}','{}','{"createdAt":"2027-01-10T10:52:57.482Z","occurrenceId":"f00bd9aa-031d-4dc4-8553-ee259bf9a38f"}',0,'Grease synced','2027-01-10T10:52:57.482Z',1,0,NULL,'2027-01-10T10:52:58.794Z'),
(21,'9dd44ab0-e45d-45bd-a159-9cee20955462','acknowledged','photos','46dd2bce-8b10-4f8a-adec-1461ca0587b5','upsert',0,'{"parentType":"interventions","parentId":"9d156b30-e274-4da6-8818-041f2f0efbb6","fileKey":"76cae07a-f2bd-4e6d-8a0c-d6f3306961ed"}','{}','{"userId":"cd6a15cc-5dfd-492c-8716-636ca3590a65","takenAt":"2027-01-10T10:52:57.553Z"}',0,'','2027-01-10T10:52:57.553Z',1,0,NULL,'2027-01-10T10:52:58.794Z'),
(22,'d8f861e2-485e-44d1-86c3-3ee58bff31d8','acknowledged','documents','cb622d44-320e-46cc-bef7-65e68cc3eeca','upsert',0,'{"fileKey":"f68196fe-01f4-4948-a6de-f33ae05b331f","size":24,"name":"Manual synced","mime":"application/pdf"}','{}','{"userId":"cd6a15cc-5dfd-492c-8716-636ca3590a65"}',0,'Manual synced','2027-01-10T10:52:57.564Z',1,0,NULL,'2027-01-10T10:52:58.794Z'),
(23,'cf40218b-067d-45fd-919a-5078f7847d93','acknowledged','interventions','9d156b30-e274-4da6-8818-041f2f0efbb6','upsert',2,'{"report":"Seal is cracked"}','{"report":""}','{}',0,'Replace seal synced','2027-01-10T10:52:59.548Z',1,0,NULL,'2027-01-10T10:52:59.685Z'),
(24,'b0b6cc25-70e8-4458-ad50-9463b388f018','rejected','stockMoves','688c886f-e99e-4ecd-a357-2381b52e2bd7','upsert',0,'{"itemId":"210e7e27-d141-4db7-a998-9d7835040245","storeId":"89ad4850-d450-44f4-a459-ee740d60878b","interventionId":"9d156b30-e274-4da6-8818-041f2f0efbb6","kind":"issue","qty":-100,"at":"2027-01-10T10:52:59.558Z"}','{}','{"userId":"cd6a15cc-5dfd-492c-8716-636ca3590a65"}',0,'','2027-01-10T10:52:59.558Z',1,0,'insufficient_stock','2027-01-10T10:52:59.685Z'),
(25,'e25a851a-398f-411f-b0a9-0e4a8bc82afb','queued','stockMoves','1fc9eab8-8d8e-41ce-a4f0-0fae913145b1','upsert',0,'{"itemId":"210e7e27-d141-4db7-a998-9d7835040245","storeId":"89ad4850-d450-44f4-a459-ee740d60878b","interventionId":"9d156b30-e274-4da6-8818-041f2f0efbb6","kind":"issue","qty":-2,"at":"2027-01-10T10:52:59.785Z"}','{}','{"userId":"cd6a15cc-5dfd-492c-8716-636ca3590a65"}',0,'','2027-01-10T10:52:59.785Z',1,1,NULL,NULL),
(26,'3fde15ed-d1c4-4d6c-9ab0-8464c037ad9e','queued','items','381e8784-9fad-48ff-9eaa-a72944845ad6','upsert',0,'{"name":"Joint queued","code":"0042","unit":"m"}','{}','{}',0,'Joint queued','2027-01-10T10:52:59.900Z',0,0,NULL,NULL),
(27,'922ea837-5ecc-426a-91c7-b92170c256ca','queued','stores','c1aec8c6-7fea-468f-8cb9-3541b3909bf2','upsert',0,'{"name":"Store queued"}','{}','{}',0,'Store queued','2027-01-10T10:52:59.900Z',0,0,NULL,NULL),
(28,'5ca3fdb3-13b7-404e-a688-762e72c6f403','queued','stocks','1acaf185-4066-5a7a-94f5-fd761eb96e5e','upsert',0,'{"itemId":"381e8784-9fad-48ff-9eaa-a72944845ad6","storeId":"c1aec8c6-7fea-468f-8cb9-3541b3909bf2","minQty":0.5,"bin":"A-1"}','{}','{}',0,'','2027-01-10T10:52:59.900Z',0,0,NULL,NULL),
(29,'6989b1cc-a838-4abb-9644-4e1206ffa418','queued','stockMoves','15d61159-c8c4-4ab5-9b96-fb850f40695a','upsert',0,'{"itemId":"381e8784-9fad-48ff-9eaa-a72944845ad6","storeId":"c1aec8c6-7fea-468f-8cb9-3541b3909bf2","kind":"count","qty":7.1234,"at":"2027-01-10T10:52:59.900Z"}','{}','{"userId":"cd6a15cc-5dfd-492c-8716-636ca3590a65"}',0,'','2027-01-10T10:52:59.900Z',0,0,NULL,NULL),
(30,'3617e14e-3ad0-4729-aa1b-80cd1fb2ef65','queued','locations','5207eab7-4b26-4b05-9b67-c11a17f9b0d9','upsert',0,'{"name":"Hall queued","lat":48.8,"lng":2.3}','{}','{}',0,'Hall queued','2027-01-10T10:52:59.900Z',0,0,NULL,NULL),
(31,'d0385fec-461b-4f1e-996f-f0b5a439152c','queued','equipment','857aab2f-ab4b-4510-a147-23f853607873','upsert',0,'{"name":"Échangeur queued","code":"PMP-queued","locationId":"5207eab7-4b26-4b05-9b67-c11a17f9b0d9","characteristics":[{"key":"Power","value":"7.5 kW"}],"parts":[{"itemId":"381e8784-9fad-48ff-9eaa-a72944845ad6","qty":2}]}','{}','{}',0,'Échangeur queued','2027-01-10T10:52:59.900Z',0,0,NULL,NULL),
(32,'1715d758-05d3-43e4-b826-92b33add1714','queued','meters','de56e42b-c0e3-4c8c-92b6-bbd20061163c','upsert',0,'{"equipmentId":"857aab2f-ab4b-4510-a147-23f853607873","name":"Hours queued","unit":"h"}','{}','{}',0,'Hours queued','2027-01-10T10:52:59.900Z',0,0,NULL,NULL),
(33,'f3a2f4b8-e401-4e54-afbe-db2de5f3fe29','queued','meterReadings','8fe0c774-3a2a-49ab-9766-c7f0cb546de2','upsert',0,'{"meterId":"de56e42b-c0e3-4c8c-92b6-bbd20061163c","value":1200.5,"takenAt":"2027-01-10T10:52:59.900Z"}','{}','{"userId":"cd6a15cc-5dfd-492c-8716-636ca3590a65"}',0,'','2027-01-10T10:52:59.900Z',0,0,NULL,NULL),
(34,'1c39b9f2-22ce-4ae1-81e3-463586f3f086','queued','users','10b25189-bb9f-4a6f-90f3-25bbfa7e2fe8','upsert',0,'{"email":"queued@example.org","displayName":"Léa queued","role":"technician","locale":"fr"}','{}','{}',0,'Léa queued','2027-01-10T10:52:59.900Z',0,0,NULL,NULL),
(35,'70c00eec-b714-4f38-b372-1652a82b6440','queued','absences','c14e92ad-4992-45fa-b3d4-a08450ed9702','upsert',0,'{"userId":"10b25189-bb9f-4a6f-90f3-25bbfa7e2fe8","start":"2026-11-01","end":"2026-11-02"}','{}','{}',0,'','2027-01-10T10:52:59.900Z',0,0,NULL,NULL),
(36,'dbfab5b6-32d4-45c5-9bec-12ef20131409','queued','accessGrants','f1ac84b1-58e0-46cc-a3e1-63b36b7ac38f','upsert',0,'{"toUserId":"10b25189-bb9f-4a6f-90f3-25bbfa7e2fe8","scope":"857aab2f-ab4b-4510-a147-23f853607873","right":"view","until":"2999-01-01T00:00:00.000Z"}','{}','{"fromUserId":"cd6a15cc-5dfd-492c-8716-636ca3590a65"}',0,'','2027-01-10T10:52:59.900Z',0,0,NULL,NULL),
(37,'473530a8-9a0e-4750-ace6-34ed398981d5','queued','chatThreads','68e66ec1-de51-46f9-8eee-fb6400d06555','upsert',0,'{"name":"Shift queued","memberIds":["cd6a15cc-5dfd-492c-8716-636ca3590a65","10b25189-bb9f-4a6f-90f3-25bbfa7e2fe8"]}','{}','{"createdById":"cd6a15cc-5dfd-492c-8716-636ca3590a65"}',0,'Shift queued','2027-01-10T10:52:59.900Z',0,0,NULL,NULL),
(38,'cacd47d8-410e-452c-9d64-d219cfb84560','queued','chatMessages','0bddecc2-6bac-43c6-a8cf-7afc5b4bcc1b','upsert',0,'{"threadId":"68e66ec1-de51-46f9-8eee-fb6400d06555","text":"L’échangeur \"n° 2\" fuit\n\tO''Brien \\ 100 % 🔧"}','{}','{"userId":"cd6a15cc-5dfd-492c-8716-636ca3590a65","sentAt":"2027-01-10T10:52:59.900Z","position":1}',0,'','2027-01-10T10:52:59.900Z',0,0,NULL,NULL),
(39,'4e482299-c97d-49b0-acc8-394821178b54','queued','chatReadMarks','71756572-8db0-5c0e-9431-196cb3063116','upsert',0,'{"threadId":"68e66ec1-de51-46f9-8eee-fb6400d06555","position":1}','{}','{"userId":"cd6a15cc-5dfd-492c-8716-636ca3590a65"}',0,'','2027-01-10T10:52:59.900Z',0,0,NULL,NULL),
(40,'d129bc39-df9f-4d9e-a3bf-84b5de18a0b1','queued','procedures','c5cb216f-d885-4921-9919-6ebe67ef8f74','upsert',0,'{"name":"Greasing queued","steps":[{"id":"lock-out","text":"Lock out","required":true}]}','{}','{}',0,'Greasing queued','2027-01-10T10:52:59.900Z',0,0,NULL,NULL),
(41,'36774b45-3db3-4b37-bd4c-7c9560a5ccf8','queued','questionnaires','f86569cd-ec36-4aa4-b24f-141d04a321d5','upsert',0,'{"title":"Check queued","questions":[{"id":"noise","type":"text","label":"Noise?","required":true,"options":[],"acceptableAnswers":[],"min":null,"max":null,"unit":""}],"status":"published"}','{}','{}',0,'Check queued','2027-01-10T10:52:59.900Z',0,0,NULL,NULL),
(42,'21845f95-2455-4b82-a544-d49d6700283a','queued','interventions','709adc09-8bae-4ffb-8028-7693f3408e56','upsert',0,'{"title":"Replace seal queued","description":"L’échangeur \"n° 2\" fuit\n\tO''Brien \\ 100 % 🔧","status":"assigned","assigneeIds":["cd6a15cc-5dfd-492c-8716-636ca3590a65"],"plannedStart":"2027-01-10T10:52:59.900Z","plannedEnd":"2027-01-10T10:52:59.900Z","equipmentId":"857aab2f-ab4b-4510-a147-23f853607873","procedureId":"c5cb216f-d885-4921-9919-6ebe67ef8f74","steps":[{"id":"lock-out","text":"Lock out","required":true}],"questionnaireId":"f86569cd-ec36-4aa4-b24f-141d04a321d5"}','{}','{"createdById":"cd6a15cc-5dfd-492c-8716-636ca3590a65","createdAt":"2027-01-10T10:52:59.900Z"}',0,'Replace seal queued','2027-01-10T10:52:59.900Z',0,0,NULL,NULL),
(43,'db9a1ef0-b9e4-4bfb-b747-289a5f02d33f','queued','timeEntries','aa3b7df4-7fea-4601-97ab-bab3a1d286d7','upsert',0,'{"interventionId":"709adc09-8bae-4ffb-8028-7693f3408e56","start":"2027-01-10T10:52:59.900Z","end":"2027-01-10T10:52:59.900Z"}','{}','{"userId":"cd6a15cc-5dfd-492c-8716-636ca3590a65"}',0,'','2027-01-10T10:52:59.900Z',0,0,NULL,NULL),
(44,'37ebc87b-1e7e-41de-8f66-f26547520946','queued','questionnaireResponses','f53a7aca-8cf7-4280-aadd-d8bc58f2ba44','upsert',0,'{"title":"Check queued","questions":[{"id":"noise","type":"text","label":"Noise?","required":true,"options":[],"acceptableAnswers":[],"min":null,"max":null,"unit":""}],"questionnaireId":"f86569cd-ec36-4aa4-b24f-141d04a321d5","interventionId":"709adc09-8bae-4ffb-8028-7693f3408e56","answers":[{"questionId":"noise","value":"None"}]}','{}','{"userId":"cd6a15cc-5dfd-492c-8716-636ca3590a65"}',0,'Check queued','2027-01-10T10:52:59.900Z',0,0,NULL,NULL),
(45,'1cfca4a9-73c8-4a04-ab74-3439f0756ef1','queued','preventivePlans','96cc3add-bde1-4f60-8f97-81877e108066','upsert',0,'{"title":"Grease queued","equipmentId":"857aab2f-ab4b-4510-a147-23f853607873","procedureId":"c5cb216f-d885-4921-9919-6ebe67ef8f74","intervalDays":7}','{}','{"createdAt":"2027-01-10T10:52:59.900Z","occurrenceId":"7ec604d7-de9d-46e4-a2ce-cdad86a3ad64"}',0,'Grease queued','2027-01-10T10:52:59.900Z',0,0,NULL,NULL),
(46,'22b4cf3c-e920-44bb-8bc7-0659f34eee2a','queued','photos','3688f573-b6c4-4f33-b929-aba3cd9b88a3','upsert',0,'{"parentType":"interventions","parentId":"709adc09-8bae-4ffb-8028-7693f3408e56","fileKey":"8f60393f-1289-4b16-b292-8442be23d818"}','{}','{"userId":"cd6a15cc-5dfd-492c-8716-636ca3590a65","takenAt":"2027-01-10T10:52:59.939Z"}',0,'','2027-01-10T10:52:59.939Z',0,0,NULL,NULL),
(47,'d5efcfd3-e4fb-4296-9092-c711dfc4f906','queued','documents','70492782-b4f9-4506-b757-3f04188885e7','upsert',0,'{"fileKey":"c942edfe-bb43-4da2-863d-8b2523374e16","size":24,"name":"Manual queued","mime":"application/pdf"}','{}','{"userId":"cd6a15cc-5dfd-492c-8716-636ca3590a65"}',0,'Manual queued','2027-01-10T10:52:59.952Z',0,0,NULL,NULL),
(48,'32817e79-8ef9-46b6-a888-d6b803fe9e09','queued','interventions','9d156b30-e274-4da6-8818-041f2f0efbb6','upsert',3,'{"status":"in_progress"}','{"status":"assigned"}','{}',0,'Replace seal synced','2027-01-10T10:52:59.955Z',0,0,NULL,NULL),
(49,'b73e9f93-617b-437e-9727-5f63a90ac314','queued','interventions','9d156b30-e274-4da6-8818-041f2f0efbb6','upsert',3,'{"stepsDone":["lock-out"]}','{"stepsDone":[]}','{}',0,'Replace seal synced','2027-01-10T10:52:59.958Z',0,0,NULL,NULL),
(50,'1de1794c-8a60-48e0-98fa-070a6cd20fdb','queued','interventions','9d156b30-e274-4da6-8818-041f2f0efbb6','upsert',3,'{"report":"Seal replaced"}','{"report":"Seal is worn"}','{}',0,'Replace seal synced','2027-01-10T10:52:59.960Z',0,0,NULL,NULL),
(51,'b1b49bcd-649a-483d-8a70-25c92217b26a','queued','interventions','9d156b30-e274-4da6-8818-041f2f0efbb6','upsert',3,'{"status":"done"}','{"status":"in_progress"}','{}',0,'Replace seal synced','2027-01-10T10:52:59.962Z',0,0,NULL,NULL),
(52,'414d9944-972f-4cea-a739-1038c718b5cf','queued','equipment','4b6aefa1-9e91-432c-baf5-c22df717d5e3','upsert',1,'{"criticality":"high"}','{"criticality":"normal"}','{}',0,'Échangeur synced','2027-01-10T10:52:59.966Z',0,0,NULL,NULL),
(53,'9dc33028-2e1a-488c-92fa-f26309b16dc1','queued','notifications','e4890a9a-1a8d-496e-a503-3de0cb8ceffd','upsert',1,'{"read":true}','{"read":false}','{}',0,'Joint synced','2027-01-10T10:52:59.966Z',0,0,NULL,NULL),
(54,'db44726e-7c6b-4a69-b8cd-30bc623841a3','queued','locations','67dc0d97-e7a9-4eab-a286-b9acdc7d01f5','upsert',0,'{"name":"Mistake"}','{}','{}',0,'Mistake','2027-01-10T10:52:59.966Z',0,0,NULL,NULL),
(55,'6a10a997-4f49-4c18-b4ba-ffdfdc5f36ad','queued','locations','67dc0d97-e7a9-4eab-a286-b9acdc7d01f5','delete',0,'{}','{}','{}',0,'Mistake','2027-01-10T10:52:59.966Z',0,0,NULL,NULL);
insert into "syncState" values
(1,'83.6.0.af6b04d8-5c5c-48df-b5b4-8fe51d596488','af6b04d8-5c5c-48df-b5b4-8fe51d596488',1,0,'2027-01-10T10:52:59.784Z','
    drop trigger if exists equipmentSearchInsert;
    drop trigger if exists equipmentSearchUpdate;
    drop trigger if exists equipmentSearchDelete;
    drop table if exists equipmentSearch;
    create virtual table equipmentSearch using fts5(
      "name", "code", content = ''equipment'', columnsize = 0, tokenize = ''unicode61 remove_diacritics 2'');
    create trigger equipmentSearchInsert after insert on "equipment" begin insert into equipmentSearch (rowid, "name", "code") values (new.rowid, new."name", new."code"); end;
    create trigger equipmentSearchDelete after delete on "equipment" begin insert into equipmentSearch (equipmentSearch, rowid, "name", "code")
    values (''delete'', old.rowid, old."name", old."code"); end;
    create trigger equipmentSearchUpdate after update on "equipment"
      when (old."name", old."code") is not (new."name", new."code")
      begin insert into equipmentSearch (equipmentSearch, rowid, "name", "code")
    values (''delete'', old.rowid, old."name", old."code"); insert into equipmentSearch (rowid, "name", "code") values (new.rowid, new."name", new."code"); end;
    insert into equipmentSearch (equipmentSearch) values (''rebuild'');
    drop trigger if exists interventionsSearchInsert;
    drop trigger if exists interventionsSearchUpdate;
    drop trigger if exists interventionsSearchDelete;
    drop table if exists interventionsSearch;
    create virtual table interventionsSearch using fts5(
      "title", "number", content = ''interventions'', columnsize = 0, tokenize = ''unicode61 remove_diacritics 2'');
    create trigger interventionsSearchInsert after insert on "interventions" begin insert into interventionsSearch (rowid, "title", "number") values (new.rowid, new."title", new."number"); end;
    create trigger interventionsSearchDelete after delete on "interventions" begin insert into interventionsSearch (interventionsSearch, rowid, "title", "number")
    values (''delete'', old.rowid, old."title", old."number"); end;
    create trigger interventionsSearchUpdate after update on "interventions"
      when (old."title", old."number") is not (new."title", new."number")
      begin insert into interventionsSearch (interventionsSearch, rowid, "title", "number")
    values (''delete'', old.rowid, old."title", old."number"); insert into interventionsSearch (rowid, "title", "number") values (new.rowid, new."title", new."number"); end;
    insert into interventionsSearch (interventionsSearch) values (''rebuild'');
    drop trigger if exists locationsSearchInsert;
    drop trigger if exists locationsSearchUpdate;
    drop trigger if exists locationsSearchDelete;
    drop table if exists locationsSearch;
    create virtual table locationsSearch using fts5(
      "name", content = ''locations'', columnsize = 0, tokenize = ''unicode61 remove_diacritics 2'');
    create trigger locationsSearchInsert after insert on "locations" begin insert into locationsSearch (rowid, "name") values (new.rowid, new."name"); end;
    create trigger locationsSearchDelete after delete on "locations" begin insert into locationsSearch (locationsSearch, rowid, "name")
    values (''delete'', old.rowid, old."name"); end;
    create trigger locationsSearchUpdate after update on "locations"
      when (old."name") is not (new."name")
      begin insert into locationsSearch (locationsSearch, rowid, "name")
    values (''delete'', old.rowid, old."name"); insert into locationsSearch (rowid, "name") values (new.rowid, new."name"); end;
    insert into locationsSearch (locationsSearch) values (''rebuild'');
    drop trigger if exists proceduresSearchInsert;
    drop trigger if exists proceduresSearchUpdate;
    drop trigger if exists proceduresSearchDelete;
    drop table if exists proceduresSearch;
    create virtual table proceduresSearch using fts5(
      "name", content = ''procedures'', columnsize = 0, tokenize = ''unicode61 remove_diacritics 2'');
    create trigger proceduresSearchInsert after insert on "procedures" begin insert into proceduresSearch (rowid, "name") values (new.rowid, new."name"); end;
    create trigger proceduresSearchDelete after delete on "procedures" begin insert into proceduresSearch (proceduresSearch, rowid, "name")
    values (''delete'', old.rowid, old."name"); end;
    create trigger proceduresSearchUpdate after update on "procedures"
      when (old."name") is not (new."name")
      begin insert into proceduresSearch (proceduresSearch, rowid, "name")
    values (''delete'', old.rowid, old."name"); insert into proceduresSearch (rowid, "name") values (new.rowid, new."name"); end;
    insert into proceduresSearch (proceduresSearch) values (''rebuild'');
    drop trigger if exists itemsSearchInsert;
    drop trigger if exists itemsSearchUpdate;
    drop trigger if exists itemsSearchDelete;
    drop table if exists itemsSearch;
    create virtual table itemsSearch using fts5(
      "name", "code", content = ''items'', columnsize = 0, tokenize = ''unicode61 remove_diacritics 2'');
    create trigger itemsSearchInsert after insert on "items" begin insert into itemsSearch (rowid, "name", "code") values (new.rowid, new."name", new."code"); end;
    create trigger itemsSearchDelete after delete on "items" begin insert into itemsSearch (itemsSearch, rowid, "name", "code")
    values (''delete'', old.rowid, old."name", old."code"); end;
    create trigger itemsSearchUpdate after update on "items"
      when (old."name", old."code") is not (new."name", new."code")
      begin insert into itemsSearch (itemsSearch, rowid, "name", "code")
    values (''delete'', old.rowid, old."name", old."code"); insert into itemsSearch (rowid, "name", "code") values (new.rowid, new."name", new."code"); end;
    insert into itemsSearch (itemsSearch) values (''rebuild'');
    drop trigger if exists storesSearchInsert;
    drop trigger if exists storesSearchUpdate;
    drop trigger if exists storesSearchDelete;
    drop table if exists storesSearch;
    create virtual table storesSearch using fts5(
      "name", content = ''stores'', columnsize = 0, tokenize = ''unicode61 remove_diacritics 2'');
    create trigger storesSearchInsert after insert on "stores" begin insert into storesSearch (rowid, "name") values (new.rowid, new."name"); end;
    create trigger storesSearchDelete after delete on "stores" begin insert into storesSearch (storesSearch, rowid, "name")
    values (''delete'', old.rowid, old."name"); end;
    create trigger storesSearchUpdate after update on "stores"
      when (old."name") is not (new."name")
      begin insert into storesSearch (storesSearch, rowid, "name")
    values (''delete'', old.rowid, old."name"); insert into storesSearch (rowid, "name") values (new.rowid, new."name"); end;
    insert into storesSearch (storesSearch) values (''rebuild'');
    drop trigger if exists metersSearchInsert;
    drop trigger if exists metersSearchUpdate;
    drop trigger if exists metersSearchDelete;
    drop table if exists metersSearch;
    create virtual table metersSearch using fts5(
      "name", content = ''meters'', columnsize = 0, tokenize = ''unicode61 remove_diacritics 2'');
    create trigger metersSearchInsert after insert on "meters" begin insert into metersSearch (rowid, "name") values (new.rowid, new."name"); end;
    create trigger metersSearchDelete after delete on "meters" begin insert into metersSearch (metersSearch, rowid, "name")
    values (''delete'', old.rowid, old."name"); end;
    create trigger metersSearchUpdate after update on "meters"
      when (old."name") is not (new."name")
      begin insert into metersSearch (metersSearch, rowid, "name")
    values (''delete'', old.rowid, old."name"); insert into metersSearch (rowid, "name") values (new.rowid, new."name"); end;
    insert into metersSearch (metersSearch) values (''rebuild'');
    drop trigger if exists documentsSearchInsert;
    drop trigger if exists documentsSearchUpdate;
    drop trigger if exists documentsSearchDelete;
    drop table if exists documentsSearch;
    create virtual table documentsSearch using fts5(
      "name", content = ''documents'', columnsize = 0, tokenize = ''unicode61 remove_diacritics 2'');
    create trigger documentsSearchInsert after insert on "documents" begin insert into documentsSearch (rowid, "name") values (new.rowid, new."name"); end;
    create trigger documentsSearchDelete after delete on "documents" begin insert into documentsSearch (documentsSearch, rowid, "name")
    values (''delete'', old.rowid, old."name"); end;
    create trigger documentsSearchUpdate after update on "documents"
      when (old."name") is not (new."name")
      begin insert into documentsSearch (documentsSearch, rowid, "name")
    values (''delete'', old.rowid, old."name"); insert into documentsSearch (rowid, "name") values (new.rowid, new."name"); end;
    insert into documentsSearch (documentsSearch) values (''rebuild'');
    drop trigger if exists preventivePlansSearchInsert;
    drop trigger if exists preventivePlansSearchUpdate;
    drop trigger if exists preventivePlansSearchDelete;
    drop table if exists preventivePlansSearch;
    create virtual table preventivePlansSearch using fts5(
      "title", content = ''preventivePlans'', columnsize = 0, tokenize = ''unicode61 remove_diacritics 2'');
    create trigger preventivePlansSearchInsert after insert on "preventivePlans" begin insert into preventivePlansSearch (rowid, "title") values (new.rowid, new."title"); end;
    create trigger preventivePlansSearchDelete after delete on "preventivePlans" begin insert into preventivePlansSearch (preventivePlansSearch, rowid, "title")
    values (''delete'', old.rowid, old."title"); end;
    create trigger preventivePlansSearchUpdate after update on "preventivePlans"
      when (old."title") is not (new."title")
      begin insert into preventivePlansSearch (preventivePlansSearch, rowid, "title")
    values (''delete'', old.rowid, old."title"); insert into preventivePlansSearch (rowid, "title") values (new.rowid, new."title"); end;
    insert into preventivePlansSearch (preventivePlansSearch) values (''rebuild'');
    drop trigger if exists questionnairesSearchInsert;
    drop trigger if exists questionnairesSearchUpdate;
    drop trigger if exists questionnairesSearchDelete;
    drop table if exists questionnairesSearch;
    create virtual table questionnairesSearch using fts5(
      "title", content = ''questionnaires'', columnsize = 0, tokenize = ''unicode61 remove_diacritics 2'');
    create trigger questionnairesSearchInsert after insert on "questionnaires" begin insert into questionnairesSearch (rowid, "title") values (new.rowid, new."title"); end;
    create trigger questionnairesSearchDelete after delete on "questionnaires" begin insert into questionnairesSearch (questionnairesSearch, rowid, "title")
    values (''delete'', old.rowid, old."title"); end;
    create trigger questionnairesSearchUpdate after update on "questionnaires"
      when (old."title") is not (new."title")
      begin insert into questionnairesSearch (questionnairesSearch, rowid, "title")
    values (''delete'', old.rowid, old."title"); insert into questionnairesSearch (rowid, "title") values (new.rowid, new."title"); end;
    insert into questionnairesSearch (questionnairesSearch) values (''rebuild'');
    drop trigger if exists chatThreadsSearchInsert;
    drop trigger if exists chatThreadsSearchUpdate;
    drop trigger if exists chatThreadsSearchDelete;
    drop table if exists chatThreadsSearch;
    create virtual table chatThreadsSearch using fts5(
      "name", content = ''chatThreads'', columnsize = 0, tokenize = ''unicode61 remove_diacritics 2'');
    create trigger chatThreadsSearchInsert after insert on "chatThreads" begin insert into chatThreadsSearch (rowid, "name") values (new.rowid, new."name"); end;
    create trigger chatThreadsSearchDelete after delete on "chatThreads" begin insert into chatThreadsSearch (chatThreadsSearch, rowid, "name")
    values (''delete'', old.rowid, old."name"); end;
    create trigger chatThreadsSearchUpdate after update on "chatThreads"
      when (old."name") is not (new."name")
      begin insert into chatThreadsSearch (chatThreadsSearch, rowid, "name")
    values (''delete'', old.rowid, old."name"); insert into chatThreadsSearch (rowid, "name") values (new.rowid, new."name"); end;
    insert into chatThreadsSearch (chatThreadsSearch) values (''rebuild'');
    drop trigger if exists usersSearchInsert;
    drop trigger if exists usersSearchUpdate;
    drop trigger if exists usersSearchDelete;
    drop table if exists usersSearch;
    create virtual table usersSearch using fts5(
      "displayName", "email", content = ''users'', columnsize = 0, tokenize = ''unicode61 remove_diacritics 2'');
    create trigger usersSearchInsert after insert on "users" begin insert into usersSearch (rowid, "displayName", "email") values (new.rowid, new."displayName", new."email"); end;
    create trigger usersSearchDelete after delete on "users" begin insert into usersSearch (usersSearch, rowid, "displayName", "email")
    values (''delete'', old.rowid, old."displayName", old."email"); end;
    create trigger usersSearchUpdate after update on "users"
      when (old."displayName", old."email") is not (new."displayName", new."email")
      begin insert into usersSearch (usersSearch, rowid, "displayName", "email")
    values (''delete'', old.rowid, old."displayName", old."email"); insert into usersSearch (rowid, "displayName", "email") values (new.rowid, new."displayName", new."email"); end;
    insert into usersSearch (usersSearch) values (''rebuild'');');
insert into "documents" values
('cb622d44-320e-46cc-bef7-65e68cc3eeca',1,'2027-01-10T10:52:57.600Z',1,'Manual synced','application/pdf','f68196fe-01f4-4948-a6de-f33ae05b331f',24,'[]','cd6a15cc-5dfd-492c-8716-636ca3590a65'),
('70492782-b4f9-4506-b757-3f04188885e7',0,'2027-01-10T10:52:59.952Z',0,'Manual queued','application/pdf','c942edfe-bb43-4da2-863d-8b2523374e16',24,'[]','cd6a15cc-5dfd-492c-8716-636ca3590a65');
insert into "equipment" values
('4b6aefa1-9e91-432c-baf5-c22df717d5e3',1,'2027-01-10T10:52:57.600Z',1,'Échangeur synced','PMP-synced',NULL,'f3dd82a5-4ac2-42a6-8047-58ed84cb66f2',NULL,'high','[{"key":"Power","value":"7.5 kW"}]','[{"qty":2,"itemId":"210e7e27-d141-4db7-a998-9d7835040245"}]','[]'),
('857aab2f-ab4b-4510-a147-23f853607873',0,'2027-01-10T10:52:59.900Z',0,'Échangeur queued','PMP-queued',NULL,'5207eab7-4b26-4b05-9b67-c11a17f9b0d9',NULL,'normal','[{"key":"Power","value":"7.5 kW"}]','[{"itemId":"381e8784-9fad-48ff-9eaa-a72944845ad6","qty":2}]','[]');
insert into "activities" values
('1cb9c316-f8ef-4f76-829a-d559904dbc9d',1,'2027-01-10T10:52:57.600Z',1,'9d156b30-e274-4da6-8818-041f2f0efbb6',2,'attach','cd6a15cc-5dfd-492c-8716-636ca3590a65','2027-01-10T10:52:57.553Z','{"id":"46dd2bce-8b10-4f8a-adec-1461ca0587b5","collection":"photos"}','{}'),
('74e289b9-7571-4109-a401-bd3c227e8dd9',1,'2027-01-10T10:52:59.342Z',1,'9d156b30-e274-4da6-8818-041f2f0efbb6',3,'update','3323b654-b47b-47aa-879b-232304cf3fa3','2027-01-10T10:52:59.285Z','{"report":"Seal is worn"}','{}'),
('24923724-f5b1-411a-9496-602cf3b0c028',1,'2027-01-10T10:52:59.603Z',1,'9d156b30-e274-4da6-8818-041f2f0efbb6',3,'conflict','cd6a15cc-5dfd-492c-8716-636ca3590a65','2027-01-10T10:52:59.548Z','{}','{"report":"Seal is cracked"}');
insert into "interventions" values
('9d156b30-e274-4da6-8818-041f2f0efbb6',3,'2027-01-10T10:52:59.342Z',1,'INT-1001','Replace seal synced','L’échangeur "n° 2" fuit
	O''Brien \ 100 % 🔧','4b6aefa1-9e91-432c-baf5-c22df717d5e3','corrective',3,'done','["cd6a15cc-5dfd-492c-8716-636ca3590a65"]','2027-01-10T10:52:57.482Z','2027-01-10T10:52:57.482Z','ebaabc14-a1f4-40dc-a5a3-6c54b4ccb341','[{"id":"lock-out","text":"Lock out","required":true}]','["lock-out"]','[]','Seal replaced','','',NULL,NULL,NULL,'',NULL,NULL,'d81e8ed8-4db7-4145-9839-1bc17537b5ab',NULL,NULL,0,'cd6a15cc-5dfd-492c-8716-636ca3590a65','2027-01-10T10:52:57.482Z',NULL),
('709adc09-8bae-4ffb-8028-7693f3408e56',0,'2027-01-10T10:52:59.900Z',0,NULL,'Replace seal queued','L’échangeur "n° 2" fuit
	O''Brien \ 100 % 🔧','857aab2f-ab4b-4510-a147-23f853607873','corrective',3,'assigned','["cd6a15cc-5dfd-492c-8716-636ca3590a65"]','2027-01-10T10:52:59.900Z','2027-01-10T10:52:59.900Z','c5cb216f-d885-4921-9919-6ebe67ef8f74','[{"id":"lock-out","text":"Lock out","required":true}]','[]','[]','','','',NULL,NULL,NULL,'',NULL,NULL,'f86569cd-ec36-4aa4-b24f-141d04a321d5',NULL,NULL,0,'cd6a15cc-5dfd-492c-8716-636ca3590a65','2027-01-10T10:52:59.900Z',NULL);
insert into "timeEntries" values
('b5149a03-54fe-4613-beda-30186e177443',1,'2027-01-10T10:52:57.600Z',1,'9d156b30-e274-4da6-8818-041f2f0efbb6','cd6a15cc-5dfd-492c-8716-636ca3590a65','2027-01-10T10:52:57.482Z','2027-01-10T10:52:57.482Z'),
('aa3b7df4-7fea-4601-97ab-bab3a1d286d7',0,'2027-01-10T10:52:59.900Z',0,'709adc09-8bae-4ffb-8028-7693f3408e56','cd6a15cc-5dfd-492c-8716-636ca3590a65','2027-01-10T10:52:59.900Z','2027-01-10T10:52:59.900Z');
insert into "items" values
('210e7e27-d141-4db7-a998-9d7835040245',2,'2027-01-10T10:52:57.600Z',1,'Joint synced','0042','m'),
('381e8784-9fad-48ff-9eaa-a72944845ad6',0,'2027-01-10T10:52:59.900Z',0,'Joint queued','0042','m');
insert into "stockMoves" values
('c8ca86a3-816f-478e-afee-7870e6143733',1,'2027-01-10T10:52:57.600Z',1,'210e7e27-d141-4db7-a998-9d7835040245','89ad4850-d450-44f4-a459-ee740d60878b',NULL,7.1234,'count',NULL,'2027-01-10T10:52:57.482Z','cd6a15cc-5dfd-492c-8716-636ca3590a65',17),
('1fc9eab8-8d8e-41ce-a4f0-0fae913145b1',0,'2027-01-10T10:52:59.785Z',0,'210e7e27-d141-4db7-a998-9d7835040245','89ad4850-d450-44f4-a459-ee740d60878b',NULL,-2.0,'issue','9d156b30-e274-4da6-8818-041f2f0efbb6','2027-01-10T10:52:59.785Z','cd6a15cc-5dfd-492c-8716-636ca3590a65',NULL),
('15d61159-c8c4-4ab5-9b96-fb850f40695a',0,'2027-01-10T10:52:59.900Z',0,'381e8784-9fad-48ff-9eaa-a72944845ad6','c1aec8c6-7fea-468f-8cb9-3541b3909bf2',NULL,7.1234,'count',NULL,'2027-01-10T10:52:59.900Z','cd6a15cc-5dfd-492c-8716-636ca3590a65',NULL);
insert into "stocks" values
('c3bd03fe-8ed9-570a-aafd-129bea2db907',4,'2027-01-10T10:52:59.603Z',1,'210e7e27-d141-4db7-a998-9d7835040245','89ad4850-d450-44f4-a459-ee740d60878b',0.5,'A-1',7.1234,17,1),
('1acaf185-4066-5a7a-94f5-fd761eb96e5e',0,'2027-01-10T10:52:59.900Z',0,'381e8784-9fad-48ff-9eaa-a72944845ad6','c1aec8c6-7fea-468f-8cb9-3541b3909bf2',0.5,'A-1',0.0,0,0);
insert into "stores" values
('89ad4850-d450-44f4-a459-ee740d60878b',2,'2027-01-10T10:52:57.600Z',1,'Store synced',NULL),
('c1aec8c6-7fea-468f-8cb9-3541b3909bf2',0,'2027-01-10T10:52:59.900Z',0,'Store queued',NULL);
insert into "locations" values
('f3dd82a5-4ac2-42a6-8047-58ed84cb66f2',1,'2027-01-10T10:52:57.600Z',1,'Hall synced',NULL,48.8,2.3),
('5207eab7-4b26-4b05-9b67-c11a17f9b0d9',0,'2027-01-10T10:52:59.900Z',0,'Hall queued',NULL,48.8,2.3);
insert into "meterReadings" values
('ba95900b-565a-471b-8370-02d61c188f23',1,'2027-01-10T10:52:57.600Z',1,'67f7301d-87aa-4b03-8848-121e4d17360c',1200.5,'2027-01-10T10:52:57.482Z',0,NULL,'cd6a15cc-5dfd-492c-8716-636ca3590a65'),
('8fe0c774-3a2a-49ab-9766-c7f0cb546de2',0,'2027-01-10T10:52:59.900Z',0,'de56e42b-c0e3-4c8c-92b6-bbd20061163c',1200.5,'2027-01-10T10:52:59.900Z',0,NULL,'cd6a15cc-5dfd-492c-8716-636ca3590a65');
insert into "meters" values
('67f7301d-87aa-4b03-8848-121e4d17360c',3,'2027-01-10T10:52:57.600Z',1,'4b6aefa1-9e91-432c-baf5-c22df717d5e3','Hours synced','h',1200.5),
('de56e42b-c0e3-4c8c-92b6-bbd20061163c',0,'2027-01-10T10:52:59.900Z',0,'857aab2f-ab4b-4510-a147-23f853607873','Hours queued','h',NULL);
insert into "notifications" values
('e4890a9a-1a8d-496e-a503-3de0cb8ceffd',1,'2027-01-10T10:52:59.603Z',1,'cd6a15cc-5dfd-492c-8716-636ca3590a65','cd6a15cc-5dfd-492c-8716-636ca3590a65','recount','items','210e7e27-d141-4db7-a998-9d7835040245','Joint synced',1,'2027-01-10T10:52:59.603Z');
insert into "accessGrants" values
('a0a8082e-5067-4d60-a73d-a1fca5f2bf39',1,'2027-01-10T10:52:57.600Z',1,'cd6a15cc-5dfd-492c-8716-636ca3590a65','b83d6baf-84ad-4a5b-ac6f-2d32c35a9bdf','4b6aefa1-9e91-432c-baf5-c22df717d5e3','equipment','view','2999-01-01T00:00:00.000Z',0),
('f1ac84b1-58e0-46cc-a3e1-63b36b7ac38f',0,'2027-01-10T10:52:59.900Z',0,'cd6a15cc-5dfd-492c-8716-636ca3590a65','10b25189-bb9f-4a6f-90f3-25bbfa7e2fe8','857aab2f-ab4b-4510-a147-23f853607873',NULL,'view','2999-01-01T00:00:00.000Z',0);
insert into "organisations" values
('4e9fd185-4e28-4c6b-b975-8361486f55e9',1,'2027-01-10T10:52:54.003Z',1,'release','New company','Europe/Paris','EUR','["equipment","interventions","preventives","procedures","documents","inventory","meters","planning","purchasing","sales","contracts","chat","questionnaires","indicators","importExport"]',0);
insert into "users" values
('cd6a15cc-5dfd-492c-8716-636ca3590a65',1,'2027-01-10T10:52:54.230Z',1,'admin@example.org','Camille Roche','manager',1,1,'en',35.0,NULL,NULL),
('3323b654-b47b-47aa-879b-232304cf3fa3',1,'2027-01-10T10:52:54.498Z',1,'manager@example.org','Priya Nair','manager',0,1,'en',35.0,NULL,NULL),
('b83d6baf-84ad-4a5b-ac6f-2d32c35a9bdf',1,'2027-01-10T10:52:57.600Z',1,'synced@example.org','Léa synced','technician',0,1,'fr',35.0,NULL,'2027-01-10T10:52:57.600Z'),
('10b25189-bb9f-4a6f-90f3-25bbfa7e2fe8',0,'2027-01-10T10:52:59.900Z',0,'queued@example.org','Léa queued','technician',0,0,'fr',35.0,NULL,NULL);
insert into "photos" values
('46dd2bce-8b10-4f8a-adec-1461ca0587b5',1,'2027-01-10T10:52:57.600Z',1,'interventions','9d156b30-e274-4da6-8818-041f2f0efbb6','76cae07a-f2bd-4e6d-8a0c-d6f3306961ed','cd6a15cc-5dfd-492c-8716-636ca3590a65','2027-01-10T10:52:57.553Z'),
('3688f573-b6c4-4f33-b929-aba3cd9b88a3',0,'2027-01-10T10:52:59.939Z',0,'interventions','709adc09-8bae-4ffb-8028-7693f3408e56','8f60393f-1289-4b16-b292-8442be23d818','cd6a15cc-5dfd-492c-8716-636ca3590a65','2027-01-10T10:52:59.939Z');
insert into "absences" values
('e1e7db6d-ffae-49a0-a263-b4fbdc0ba185',1,'2027-01-10T10:52:57.600Z',1,'b83d6baf-84ad-4a5b-ac6f-2d32c35a9bdf','2026-11-01','2026-11-02','leave'),
('c14e92ad-4992-45fa-b3d4-a08450ed9702',0,'2027-01-10T10:52:59.900Z',0,'10b25189-bb9f-4a6f-90f3-25bbfa7e2fe8','2026-11-01','2026-11-02','leave');
insert into "preventivePlans" values
('f2fe5d9d-f2fa-42fc-9d6d-0719ed1ed9c0',1,'2027-01-10T10:52:57.600Z',1,'Grease synced','4b6aefa1-9e91-432c-baf5-c22df717d5e3','ebaabc14-a1f4-40dc-a5a3-6c54b4ccb341',NULL,NULL,7,NULL,NULL,NULL,NULL,0,60,NULL,NULL,'fdf72536-03f6-5ddc-8e5f-82827c0ab7e0',NULL,NULL,NULL,'2027-01-10T10:52:57.482Z'),
('96cc3add-bde1-4f60-8f97-81877e108066',0,'2027-01-10T10:52:59.900Z',0,'Grease queued','857aab2f-ab4b-4510-a147-23f853607873','c5cb216f-d885-4921-9919-6ebe67ef8f74',NULL,NULL,7,NULL,NULL,NULL,NULL,0,60,NULL,NULL,'7ec604d7-de9d-46e4-a2ce-cdad86a3ad64',NULL,NULL,NULL,'2027-01-10T10:52:59.900Z');
insert into "procedures" values
('ebaabc14-a1f4-40dc-a5a3-6c54b4ccb341',1,'2027-01-10T10:52:57.600Z',1,'Greasing synced','[{"id":"lock-out","text":"Lock out","required":true}]'),
('c5cb216f-d885-4921-9919-6ebe67ef8f74',0,'2027-01-10T10:52:59.900Z',0,'Greasing queued','[{"id":"lock-out","text":"Lock out","required":true}]');
insert into "questionnaireResponses" values
('8987ee24-184d-4f5a-8464-2eaf781f7c56',1,'2027-01-10T10:52:57.600Z',1,'d81e8ed8-4db7-4145-9839-1bc17537b5ab','9d156b30-e274-4da6-8818-041f2f0efbb6','cd6a15cc-5dfd-492c-8716-636ca3590a65','Check synced','[{"id":"noise","max":null,"min":null,"type":"text","unit":"","label":"Noise?","options":[],"required":true,"acceptableAnswers":[]}]','[{"value":"None","questionId":"noise"}]','submitted','2027-01-10T10:52:57.482Z','',NULL,NULL),
('f53a7aca-8cf7-4280-aadd-d8bc58f2ba44',0,'2027-01-10T10:52:59.900Z',0,'f86569cd-ec36-4aa4-b24f-141d04a321d5','709adc09-8bae-4ffb-8028-7693f3408e56','cd6a15cc-5dfd-492c-8716-636ca3590a65','Check queued','[{"id":"noise","type":"text","label":"Noise?","required":true,"options":[],"acceptableAnswers":[],"min":null,"max":null,"unit":""}]','[{"questionId":"noise","value":"None"}]','submitted',NULL,'',NULL,NULL);
insert into "questionnaires" values
('d81e8ed8-4db7-4145-9839-1bc17537b5ab',1,'2027-01-10T10:52:57.600Z',1,'Check synced','[{"id":"noise","max":null,"min":null,"type":"text","unit":"","label":"Noise?","options":[],"required":true,"acceptableAnswers":[]}]','published'),
('f86569cd-ec36-4aa4-b24f-141d04a321d5',0,'2027-01-10T10:52:59.900Z',0,'Check queued','[{"id":"noise","type":"text","label":"Noise?","required":true,"options":[],"acceptableAnswers":[],"min":null,"max":null,"unit":""}]','published');
insert into "recentScans" values
('4b6aefa1-9e91-432c-baf5-c22df717d5e3','2027-01-10T10:52:59.966Z');
