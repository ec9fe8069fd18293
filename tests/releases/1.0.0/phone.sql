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
('f47e5fa8-f473-401c-b42e-31f4cc2545ae',1,'2027-01-10T10:38:29.577Z',1,'ebdd7a2c-f509-4a3a-9d17-c2ed9fd790c8','937191e9-f1d8-4fcd-b17c-be598689ba3f','L’échangeur "n° 2" fuit
	O''Brien \ 100 % 🔧',NULL,'2027-01-10T10:38:29.577Z',49),
('88d5cb5a-f18d-4e70-86da-905b0e2e7c22',0,'2027-01-10T10:38:32.548Z',0,'6ba6b1b4-5133-4ca3-8111-c9c13b9266fa','937191e9-f1d8-4fcd-b17c-be598689ba3f','L’échangeur "n° 2" fuit
	O''Brien \ 100 % 🔧',NULL,'2027-01-10T10:38:32.548Z',1);
insert into "chatReadMarks" values
('b84b9e22-3b9d-55a2-b513-7ce0ff9d9a16',1,'2027-01-10T10:38:29.577Z',1,'ebdd7a2c-f509-4a3a-9d17-c2ed9fd790c8','937191e9-f1d8-4fcd-b17c-be598689ba3f',1),
('d710d977-97e3-5bc1-b8b4-d870b1e0b810',0,'2027-01-10T10:38:32.548Z',0,'6ba6b1b4-5133-4ca3-8111-c9c13b9266fa','937191e9-f1d8-4fcd-b17c-be598689ba3f',1);
insert into "chatThreads" values
('ebdd7a2c-f509-4a3a-9d17-c2ed9fd790c8',1,'2027-01-10T10:38:29.577Z',1,'Shift synced',NULL,'["937191e9-f1d8-4fcd-b17c-be598689ba3f","60d3f2b6-3e17-41ec-8f39-545b959af5bd"]','937191e9-f1d8-4fcd-b17c-be598689ba3f'),
('6ba6b1b4-5133-4ca3-8111-c9c13b9266fa',0,'2027-01-10T10:38:32.548Z',0,'Shift queued',NULL,'["937191e9-f1d8-4fcd-b17c-be598689ba3f","d43ebe89-9c1f-49b1-906a-dd0d8cb6ddc9"]','937191e9-f1d8-4fcd-b17c-be598689ba3f');
insert into "conflictNotes" values
('c5052829-f871-446b-9fb9-9165a3afeeb6/report','interventions','d6524ad9-92d2-4ffa-aff7-c64c49e0a28c','Replace seal synced','{"report":"Seal is cracked"}','{"report":""}','2027-01-10T10:38:32.090Z','2027-01-10T10:38:31.845Z');
insert into "drafts" values
('locations/new/','{"values":{"name":"Unfinished yard","parentId":null,"lat":"","lng":""},"base":null}');
insert into "localFiles" values
('8bbc9958-6c45-42dc-bc10-41bb8a4ea4af','photos','ffabbce8-576e-4d4d-b815-186cd1dbff97','62207a14-3194-4046-98db-b8a0f4b66329_937191e9-f1d8-4fcd-b17c-be598689ba3f/8bbc9958-6c45-42dc-bc10-41bb8a4ea4af.jpg',24,'uploaded',1,'2027-01-10T10:38:31.580Z'),
('9034325d-dacb-4e85-8223-ccfff95f8d7e','documents','2e19b1e7-87f3-4b0e-91c2-c56abf140867','62207a14-3194-4046-98db-b8a0f4b66329_937191e9-f1d8-4fcd-b17c-be598689ba3f/9034325d-dacb-4e85-8223-ccfff95f8d7e.pdf',24,'uploaded',1,'2027-01-10T10:38:31.637Z'),
('3a2b30f5-c1af-41be-b4f3-cd4176dc3d97','photos','aee61389-0594-4042-b17f-e72ca467cb63','62207a14-3194-4046-98db-b8a0f4b66329_937191e9-f1d8-4fcd-b17c-be598689ba3f/3a2b30f5-c1af-41be-b4f3-cd4176dc3d97.jpg',24,'pending',0,NULL),
('09391a1e-4016-4fd1-ac4c-e9062b0ddfc9','documents','8f8be0e3-06bd-4d4a-90f5-3a139606fcc1','62207a14-3194-4046-98db-b8a0f4b66329_937191e9-f1d8-4fcd-b17c-be598689ba3f/09391a1e-4016-4fd1-ac4c-e9062b0ddfc9.pdf',24,'pending',0,NULL);
insert into "outbox" values
(1,'4a847360-5258-4501-8835-bab8f0f4a15d','acknowledged','items','dc05efc0-2350-42bd-98f0-10ff88c6dfef','upsert',0,'{"name":"Joint synced","code":"0042","unit":"m"}','{}','{}',0,'Joint synced','2027-01-10T10:38:29.465Z',1,0,NULL,'2027-01-10T10:38:31.232Z'),
(2,'47133789-7acc-4997-8694-d4f720572b14','acknowledged','stores','9f647d64-116f-4c36-9508-b2f4f72d930b','upsert',0,'{"name":"Store synced"}','{}','{}',0,'Store synced','2027-01-10T10:38:29.465Z',1,0,NULL,'2027-01-10T10:38:31.232Z'),
(3,'97433f8c-0c79-497e-b774-10f6583704bc','acknowledged','stocks','68e23ef3-1c61-5d14-8f59-d18e3e1f1238','upsert',0,'{"itemId":"dc05efc0-2350-42bd-98f0-10ff88c6dfef","storeId":"9f647d64-116f-4c36-9508-b2f4f72d930b","minQty":0.5,"bin":"A-1"}','{}','{}',0,'','2027-01-10T10:38:29.465Z',1,0,NULL,'2027-01-10T10:38:31.232Z'),
(4,'011a2d89-77c6-44d9-975c-556fa4edd0e9','acknowledged','stockMoves','20e7a625-3fd6-48e8-8c6e-1929699dc81c','upsert',0,'{"itemId":"dc05efc0-2350-42bd-98f0-10ff88c6dfef","storeId":"9f647d64-116f-4c36-9508-b2f4f72d930b","kind":"count","qty":7.1234,"at":"2027-01-10T10:38:29.465Z"}','{}','{"userId":"937191e9-f1d8-4fcd-b17c-be598689ba3f"}',0,'','2027-01-10T10:38:29.465Z',1,0,NULL,'2027-01-10T10:38:31.232Z'),
(5,'a20db4ac-bf42-43ea-a162-15e8f93a8a8e','acknowledged','locations','6ce30ca7-5c55-4cbb-9843-c4a0fff94f2d','upsert',0,'{"name":"Hall synced","lat":48.8,"lng":2.3}','{}','{}',0,'Hall synced','2027-01-10T10:38:29.465Z',1,0,NULL,'2027-01-10T10:38:31.232Z'),
(6,'72b94115-18fd-4b06-a4d3-3d5468d11fcb','acknowledged','equipment','93e9a9e3-6bca-4fcf-93ff-151a5c0c9757','upsert',0,'{"name":"Échangeur synced","code":"PMP-synced","locationId":"6ce30ca7-5c55-4cbb-9843-c4a0fff94f2d","characteristics":[{"key":"Power","value":"7.5 kW"}],"parts":[{"itemId":"dc05efc0-2350-42bd-98f0-10ff88c6dfef","qty":2}]}','{}','{}',0,'Échangeur synced','2027-01-10T10:38:29.465Z',1,0,NULL,'2027-01-10T10:38:31.232Z'),
(7,'c00a27ff-73f1-4b9e-811b-4d214dd398e9','acknowledged','meters','b00c570a-e534-41dd-81a2-e23afc3923a3','upsert',0,'{"equipmentId":"93e9a9e3-6bca-4fcf-93ff-151a5c0c9757","name":"Hours synced","unit":"h"}','{}','{}',0,'Hours synced','2027-01-10T10:38:29.465Z',1,0,NULL,'2027-01-10T10:38:31.232Z'),
(8,'8cc5d436-a316-498a-8d4a-913fcc3c478d','acknowledged','meterReadings','0f050ab5-4d7a-4e27-9305-518b983f8d65','upsert',0,'{"meterId":"b00c570a-e534-41dd-81a2-e23afc3923a3","value":1200.5,"takenAt":"2027-01-10T10:38:29.465Z"}','{}','{"userId":"937191e9-f1d8-4fcd-b17c-be598689ba3f"}',0,'','2027-01-10T10:38:29.465Z',1,0,NULL,'2027-01-10T10:38:31.232Z'),
(9,'ef23d4c2-19bd-4791-9dc7-76a0105c1807','acknowledged','users','60d3f2b6-3e17-41ec-8f39-545b959af5bd','upsert',0,'{"email":"synced@example.org","displayName":"Léa synced","role":"technician","locale":"fr"}','{}','{}',0,'Léa synced','2027-01-10T10:38:29.465Z',1,0,NULL,'2027-01-10T10:38:31.232Z'),
(10,'7fedffef-9672-4613-8b5d-55375847ab79','acknowledged','absences','7b55cb9f-a4b8-484d-b7bf-57285ed5fa84','upsert',0,'{"userId":"60d3f2b6-3e17-41ec-8f39-545b959af5bd","start":"2026-11-01","end":"2026-11-02"}','{}','{}',0,'','2027-01-10T10:38:29.465Z',1,0,NULL,'2027-01-10T10:38:31.232Z'),
(11,'a2811f97-3e38-4140-97be-b82e5695a0b5','acknowledged','accessGrants','eab71ea9-2324-42ff-9719-de47dbe6294d','upsert',0,'{"toUserId":"60d3f2b6-3e17-41ec-8f39-545b959af5bd","scope":"93e9a9e3-6bca-4fcf-93ff-151a5c0c9757","right":"view","until":"2999-01-01T00:00:00.000Z"}','{}','{"fromUserId":"937191e9-f1d8-4fcd-b17c-be598689ba3f"}',0,'','2027-01-10T10:38:29.465Z',1,0,NULL,'2027-01-10T10:38:31.232Z'),
(12,'e6cbb5b1-00e4-4055-8413-5cfcc540716f','acknowledged','chatThreads','ebdd7a2c-f509-4a3a-9d17-c2ed9fd790c8','upsert',0,'{"name":"Shift synced","memberIds":["937191e9-f1d8-4fcd-b17c-be598689ba3f","60d3f2b6-3e17-41ec-8f39-545b959af5bd"]}','{}','{"createdById":"937191e9-f1d8-4fcd-b17c-be598689ba3f"}',0,'Shift synced','2027-01-10T10:38:29.465Z',1,0,NULL,'2027-01-10T10:38:31.232Z'),
(13,'cf793370-de74-4acc-9a20-72cab1472df4','acknowledged','chatMessages','f47e5fa8-f473-401c-b42e-31f4cc2545ae','upsert',0,'{"threadId":"ebdd7a2c-f509-4a3a-9d17-c2ed9fd790c8","text":"L’échangeur \"n° 2\" fuit\n\tO''Brien \\ 100 % 🔧"}','{}','{"userId":"937191e9-f1d8-4fcd-b17c-be598689ba3f","sentAt":"2027-01-10T10:38:29.465Z","position":1}',0,'','2027-01-10T10:38:29.465Z',1,0,NULL,'2027-01-10T10:38:31.232Z'),
(14,'e36de48f-93f9-4903-9ffd-7044bd5f8c7c','acknowledged','chatReadMarks','b84b9e22-3b9d-55a2-b513-7ce0ff9d9a16','upsert',0,'{"threadId":"ebdd7a2c-f509-4a3a-9d17-c2ed9fd790c8","position":1}','{}','{"userId":"937191e9-f1d8-4fcd-b17c-be598689ba3f"}',0,'','2027-01-10T10:38:29.465Z',1,0,NULL,'2027-01-10T10:38:31.232Z'),
(15,'1221b87b-861b-40e8-875d-1ad7a6070920','acknowledged','procedures','06a9bfd1-9c2f-426e-a1fe-a409090b5e5b','upsert',0,'{"name":"Greasing synced","steps":[{"id":"lock-out","text":"Lock out","required":true}]}','{}','{}',0,'Greasing synced','2027-01-10T10:38:29.465Z',1,0,NULL,'2027-01-10T10:38:31.232Z'),
(16,'8ba30702-61d0-4d14-8821-9be92acec1ce','acknowledged','questionnaires','3d47a6af-11ca-4ecf-bc07-525db08da2f3','upsert',0,'{"title":"Check synced","questions":[{"id":"noise","type":"text","label":"Noise?"}],"status":"published"}','{}','{}',0,'Check synced','2027-01-10T10:38:29.465Z',1,0,NULL,'2027-01-10T10:38:31.232Z'),
(17,'471edf2c-a853-4c79-a2ee-4b1a6cef43ff','acknowledged','interventions','d6524ad9-92d2-4ffa-aff7-c64c49e0a28c','upsert',0,'{"title":"Replace seal synced","description":"L’échangeur \"n° 2\" fuit\n\tO''Brien \\ 100 % 🔧","status":"assigned","assigneeIds":["937191e9-f1d8-4fcd-b17c-be598689ba3f"],"plannedStart":"2027-01-10T10:38:29.465Z","plannedEnd":"2027-01-10T10:38:29.465Z","equipmentId":"93e9a9e3-6bca-4fcf-93ff-151a5c0c9757","procedureId":"06a9bfd1-9c2f-426e-a1fe-a409090b5e5b","steps":[{"id":"lock-out","text":"Lock out","required":true}],"questionnaireId":"3d47a6af-11ca-4ecf-bc07-525db08da2f3"}','{}','{"createdById":"937191e9-f1d8-4fcd-b17c-be598689ba3f","createdAt":"2027-01-10T10:38:29.465Z"}',0,'Replace seal synced','2027-01-10T10:38:29.465Z',1,0,NULL,'2027-01-10T10:38:31.232Z'),
(18,'dc7e066f-9814-488c-b03e-e9a2046c861c','acknowledged','timeEntries','7cbdd661-2130-4dbd-91d9-5680cdaa74cc','upsert',0,'{"interventionId":"d6524ad9-92d2-4ffa-aff7-c64c49e0a28c","start":"2027-01-10T10:38:29.465Z","end":"2027-01-10T10:38:29.465Z"}','{}','{"userId":"937191e9-f1d8-4fcd-b17c-be598689ba3f"}',0,'','2027-01-10T10:38:29.465Z',1,0,NULL,'2027-01-10T10:38:31.232Z'),
(19,'126aca1c-ad88-478d-9adf-c6cb512ff9ee','acknowledged','questionnaireResponses','b071cabe-a8a1-4541-aec8-e35b9183f066','upsert',0,'{"title":"Check synced","questions":[{"id":"noise","type":"text","label":"Noise?"}],"questionnaireId":"3d47a6af-11ca-4ecf-bc07-525db08da2f3","interventionId":"d6524ad9-92d2-4ffa-aff7-c64c49e0a28c","answers":[{"questionId":"noise","value":"None"}]}','{}','{"userId":"937191e9-f1d8-4fcd-b17c-be598689ba3f"}',0,'Check synced','2027-01-10T10:38:29.465Z',1,0,NULL,'2027-01-10T10:38:31.232Z'),
(20,'9c3c19ff-d091-472d-bed5-b536bf293aba','acknowledged','preventivePlans','fe351042-2be3-41d8-968f-8189275f55b0','upsert',0,'{"title":"Grease synced","equipmentId":"93e9a9e3-6bca-4fcf-93ff-151a5c0c9757","procedureId":"06a9bfd1-9c2f-426e-a1fe-a409090b5e5b","intervalDays":7}','{}','{"createdAt":"2027-01-10T10:38:29.465Z","occurrenceId":"1e9ce6ed-cef4-429d-a6b8-77bf2a5710b9"}',0,'Grease synced','2027-01-10T10:38:29.465Z',1,0,NULL,'2027-01-10T10:38:31.232Z'),
(21,'71d38000-834d-425b-a584-c6a41095cb6e','acknowledged','photos','ffabbce8-576e-4d4d-b815-186cd1dbff97','upsert',0,'{"parentType":"interventions","parentId":"d6524ad9-92d2-4ffa-aff7-c64c49e0a28c","fileKey":"8bbc9958-6c45-42dc-bc10-41bb8a4ea4af"}','{}','{"userId":"937191e9-f1d8-4fcd-b17c-be598689ba3f","takenAt":"2027-01-10T10:38:29.525Z"}',0,'','2027-01-10T10:38:29.525Z',1,0,NULL,'2027-01-10T10:38:31.232Z'),
(22,'06eac762-8e26-4c2f-81df-c5705339bb7a','acknowledged','documents','2e19b1e7-87f3-4b0e-91c2-c56abf140867','upsert',0,'{"fileKey":"9034325d-dacb-4e85-8223-ccfff95f8d7e","size":24,"name":"Manual synced","mime":"application/pdf"}','{}','{"userId":"937191e9-f1d8-4fcd-b17c-be598689ba3f"}',0,'Manual synced','2027-01-10T10:38:29.541Z',1,0,NULL,'2027-01-10T10:38:31.232Z'),
(23,'c5052829-f871-446b-9fb9-9165a3afeeb6','acknowledged','interventions','d6524ad9-92d2-4ffa-aff7-c64c49e0a28c','upsert',2,'{"report":"Seal is cracked"}','{"report":""}','{}',0,'Replace seal synced','2027-01-10T10:38:32.090Z',1,0,NULL,'2027-01-10T10:38:32.283Z'),
(24,'a7299cc5-770b-4f86-9555-14a18bf4f536','rejected','stockMoves','1e4bbc7c-b5b7-45a8-9fc5-ce4952b7fac9','upsert',0,'{"itemId":"dc05efc0-2350-42bd-98f0-10ff88c6dfef","storeId":"9f647d64-116f-4c36-9508-b2f4f72d930b","interventionId":"d6524ad9-92d2-4ffa-aff7-c64c49e0a28c","kind":"issue","qty":-100,"at":"2027-01-10T10:38:32.096Z"}','{}','{"userId":"937191e9-f1d8-4fcd-b17c-be598689ba3f"}',0,'','2027-01-10T10:38:32.096Z',1,0,'insufficient_stock','2027-01-10T10:38:32.283Z'),
(25,'47c67d6d-76aa-4016-b959-d4d3dadcebb5','queued','stockMoves','6b724f76-efc8-4864-9d70-0a980d17a753','upsert',0,'{"itemId":"dc05efc0-2350-42bd-98f0-10ff88c6dfef","storeId":"9f647d64-116f-4c36-9508-b2f4f72d930b","interventionId":"d6524ad9-92d2-4ffa-aff7-c64c49e0a28c","kind":"issue","qty":-2,"at":"2027-01-10T10:38:32.461Z"}','{}','{"userId":"937191e9-f1d8-4fcd-b17c-be598689ba3f"}',0,'','2027-01-10T10:38:32.461Z',1,1,NULL,NULL),
(26,'e8007f9d-e315-4d36-b22e-760b91d01be0','queued','items','fdfd17e8-1f41-440d-9d0d-503d565a0fb3','upsert',0,'{"name":"Joint queued","code":"0042","unit":"m"}','{}','{}',0,'Joint queued','2027-01-10T10:38:32.548Z',0,0,NULL,NULL),
(27,'e6f3c9eb-031c-48a9-9271-b9744a0c07eb','queued','stores','bde7f168-c31a-47c5-bf0b-daab3e6ecb99','upsert',0,'{"name":"Store queued"}','{}','{}',0,'Store queued','2027-01-10T10:38:32.548Z',0,0,NULL,NULL),
(28,'8c589848-25b0-4359-96af-30d6089a09fb','queued','stocks','308e535c-b2a0-5a83-ab8e-a65aba47ed3b','upsert',0,'{"itemId":"fdfd17e8-1f41-440d-9d0d-503d565a0fb3","storeId":"bde7f168-c31a-47c5-bf0b-daab3e6ecb99","minQty":0.5,"bin":"A-1"}','{}','{}',0,'','2027-01-10T10:38:32.548Z',0,0,NULL,NULL),
(29,'d1f17194-6579-428a-8e54-10d3f1a3a278','queued','stockMoves','2572c3dd-e5e3-4808-be7f-a29936e3dd59','upsert',0,'{"itemId":"fdfd17e8-1f41-440d-9d0d-503d565a0fb3","storeId":"bde7f168-c31a-47c5-bf0b-daab3e6ecb99","kind":"count","qty":7.1234,"at":"2027-01-10T10:38:32.548Z"}','{}','{"userId":"937191e9-f1d8-4fcd-b17c-be598689ba3f"}',0,'','2027-01-10T10:38:32.548Z',0,0,NULL,NULL),
(30,'f5057283-7d35-4e46-b439-f8b96b532456','queued','locations','d9d720de-c195-492b-9849-1210d7bd8c11','upsert',0,'{"name":"Hall queued","lat":48.8,"lng":2.3}','{}','{}',0,'Hall queued','2027-01-10T10:38:32.548Z',0,0,NULL,NULL),
(31,'84ea4fae-6603-4b27-a084-cdc7630ac60e','queued','equipment','991793e1-a960-4008-819f-a223481fc2ed','upsert',0,'{"name":"Échangeur queued","code":"PMP-queued","locationId":"d9d720de-c195-492b-9849-1210d7bd8c11","characteristics":[{"key":"Power","value":"7.5 kW"}],"parts":[{"itemId":"fdfd17e8-1f41-440d-9d0d-503d565a0fb3","qty":2}]}','{}','{}',0,'Échangeur queued','2027-01-10T10:38:32.548Z',0,0,NULL,NULL),
(32,'4fc9b322-edc1-4b39-bd15-3939d0109ac3','queued','meters','ab915788-6000-4ecd-bde1-2e95afcaa358','upsert',0,'{"equipmentId":"991793e1-a960-4008-819f-a223481fc2ed","name":"Hours queued","unit":"h"}','{}','{}',0,'Hours queued','2027-01-10T10:38:32.548Z',0,0,NULL,NULL),
(33,'2d42c187-9cef-4fcb-a082-87575c36cdef','queued','meterReadings','c9b9ceff-fe0e-4c06-9806-d9164335af35','upsert',0,'{"meterId":"ab915788-6000-4ecd-bde1-2e95afcaa358","value":1200.5,"takenAt":"2027-01-10T10:38:32.548Z"}','{}','{"userId":"937191e9-f1d8-4fcd-b17c-be598689ba3f"}',0,'','2027-01-10T10:38:32.548Z',0,0,NULL,NULL),
(34,'d0287b1a-3cc8-4df7-af83-c857a1013c6a','queued','users','d43ebe89-9c1f-49b1-906a-dd0d8cb6ddc9','upsert',0,'{"email":"queued@example.org","displayName":"Léa queued","role":"technician","locale":"fr"}','{}','{}',0,'Léa queued','2027-01-10T10:38:32.548Z',0,0,NULL,NULL),
(35,'653d6a11-41d8-40c9-8734-95ebd30375fa','queued','absences','37e9ce3d-fae4-4d85-ae97-92f7773b8eb7','upsert',0,'{"userId":"d43ebe89-9c1f-49b1-906a-dd0d8cb6ddc9","start":"2026-11-01","end":"2026-11-02"}','{}','{}',0,'','2027-01-10T10:38:32.548Z',0,0,NULL,NULL),
(36,'04f8de83-2242-4926-853f-944c97d57520','queued','accessGrants','f33771aa-7bb4-4855-995c-602c0cddd40c','upsert',0,'{"toUserId":"d43ebe89-9c1f-49b1-906a-dd0d8cb6ddc9","scope":"991793e1-a960-4008-819f-a223481fc2ed","right":"view","until":"2999-01-01T00:00:00.000Z"}','{}','{"fromUserId":"937191e9-f1d8-4fcd-b17c-be598689ba3f"}',0,'','2027-01-10T10:38:32.548Z',0,0,NULL,NULL),
(37,'270cb22a-1fc1-486a-be7f-d474b046f73a','queued','chatThreads','6ba6b1b4-5133-4ca3-8111-c9c13b9266fa','upsert',0,'{"name":"Shift queued","memberIds":["937191e9-f1d8-4fcd-b17c-be598689ba3f","d43ebe89-9c1f-49b1-906a-dd0d8cb6ddc9"]}','{}','{"createdById":"937191e9-f1d8-4fcd-b17c-be598689ba3f"}',0,'Shift queued','2027-01-10T10:38:32.548Z',0,0,NULL,NULL),
(38,'2e83aa92-fe80-47da-a350-c937e3677479','queued','chatMessages','88d5cb5a-f18d-4e70-86da-905b0e2e7c22','upsert',0,'{"threadId":"6ba6b1b4-5133-4ca3-8111-c9c13b9266fa","text":"L’échangeur \"n° 2\" fuit\n\tO''Brien \\ 100 % 🔧"}','{}','{"userId":"937191e9-f1d8-4fcd-b17c-be598689ba3f","sentAt":"2027-01-10T10:38:32.548Z","position":1}',0,'','2027-01-10T10:38:32.548Z',0,0,NULL,NULL),
(39,'57ed4cb9-cf36-4e4f-9ea3-cfa63e419165','queued','chatReadMarks','d710d977-97e3-5bc1-b8b4-d870b1e0b810','upsert',0,'{"threadId":"6ba6b1b4-5133-4ca3-8111-c9c13b9266fa","position":1}','{}','{"userId":"937191e9-f1d8-4fcd-b17c-be598689ba3f"}',0,'','2027-01-10T10:38:32.548Z',0,0,NULL,NULL),
(40,'c68a10e3-0e5f-4572-b7ee-a5a496a9ea5d','queued','procedures','b0a2c9fb-1180-4e6a-aff5-9909e6fa6610','upsert',0,'{"name":"Greasing queued","steps":[{"id":"lock-out","text":"Lock out","required":true}]}','{}','{}',0,'Greasing queued','2027-01-10T10:38:32.548Z',0,0,NULL,NULL),
(41,'37be9112-86f1-4584-9e96-dc4d0ffa85f3','queued','questionnaires','eee025c4-efda-4329-97aa-391b518c84f7','upsert',0,'{"title":"Check queued","questions":[{"id":"noise","type":"text","label":"Noise?"}],"status":"published"}','{}','{}',0,'Check queued','2027-01-10T10:38:32.548Z',0,0,NULL,NULL),
(42,'e4310c4e-3911-40ee-8992-4ecb667a7274','queued','interventions','795f8c8b-78fa-402d-9610-7a963d418e91','upsert',0,'{"title":"Replace seal queued","description":"L’échangeur \"n° 2\" fuit\n\tO''Brien \\ 100 % 🔧","status":"assigned","assigneeIds":["937191e9-f1d8-4fcd-b17c-be598689ba3f"],"plannedStart":"2027-01-10T10:38:32.548Z","plannedEnd":"2027-01-10T10:38:32.548Z","equipmentId":"991793e1-a960-4008-819f-a223481fc2ed","procedureId":"b0a2c9fb-1180-4e6a-aff5-9909e6fa6610","steps":[{"id":"lock-out","text":"Lock out","required":true}],"questionnaireId":"eee025c4-efda-4329-97aa-391b518c84f7"}','{}','{"createdById":"937191e9-f1d8-4fcd-b17c-be598689ba3f","createdAt":"2027-01-10T10:38:32.548Z"}',0,'Replace seal queued','2027-01-10T10:38:32.548Z',0,0,NULL,NULL),
(43,'edb42453-77f6-45b6-afb4-a609a7c35394','queued','timeEntries','41bebf7e-ab5e-4fd4-ad94-1c0a9387b8de','upsert',0,'{"interventionId":"795f8c8b-78fa-402d-9610-7a963d418e91","start":"2027-01-10T10:38:32.548Z","end":"2027-01-10T10:38:32.548Z"}','{}','{"userId":"937191e9-f1d8-4fcd-b17c-be598689ba3f"}',0,'','2027-01-10T10:38:32.548Z',0,0,NULL,NULL),
(44,'fd69db82-ec64-4879-960a-4b28740d9520','queued','questionnaireResponses','e1f076b7-99b9-48ed-a821-12dbb7cfc893','upsert',0,'{"title":"Check queued","questions":[{"id":"noise","type":"text","label":"Noise?"}],"questionnaireId":"eee025c4-efda-4329-97aa-391b518c84f7","interventionId":"795f8c8b-78fa-402d-9610-7a963d418e91","answers":[{"questionId":"noise","value":"None"}]}','{}','{"userId":"937191e9-f1d8-4fcd-b17c-be598689ba3f"}',0,'Check queued','2027-01-10T10:38:32.548Z',0,0,NULL,NULL),
(45,'49e86154-08bf-49e1-8f3b-253f2de00cf6','queued','preventivePlans','0988b2be-0bbe-459d-9238-9e5d9870a519','upsert',0,'{"title":"Grease queued","equipmentId":"991793e1-a960-4008-819f-a223481fc2ed","procedureId":"b0a2c9fb-1180-4e6a-aff5-9909e6fa6610","intervalDays":7}','{}','{"createdAt":"2027-01-10T10:38:32.548Z","occurrenceId":"ca0a6edc-43de-4da6-8c6e-6d3371be47be"}',0,'Grease queued','2027-01-10T10:38:32.548Z',0,0,NULL,NULL),
(46,'396a700f-39c0-4774-853e-fe6727fb808b','queued','photos','aee61389-0594-4042-b17f-e72ca467cb63','upsert',0,'{"parentType":"interventions","parentId":"795f8c8b-78fa-402d-9610-7a963d418e91","fileKey":"3a2b30f5-c1af-41be-b4f3-cd4176dc3d97"}','{}','{"userId":"937191e9-f1d8-4fcd-b17c-be598689ba3f","takenAt":"2027-01-10T10:38:32.576Z"}',0,'','2027-01-10T10:38:32.576Z',0,0,NULL,NULL),
(47,'cb323f1c-64fb-4184-9459-c63478e1005f','queued','documents','8f8be0e3-06bd-4d4a-90f5-3a139606fcc1','upsert',0,'{"fileKey":"09391a1e-4016-4fd1-ac4c-e9062b0ddfc9","size":24,"name":"Manual queued","mime":"application/pdf"}','{}','{"userId":"937191e9-f1d8-4fcd-b17c-be598689ba3f"}',0,'Manual queued','2027-01-10T10:38:32.580Z',0,0,NULL,NULL),
(48,'cb93a20e-1ac9-4324-a472-c9e46d22ba9d','queued','interventions','d6524ad9-92d2-4ffa-aff7-c64c49e0a28c','upsert',3,'{"status":"in_progress"}','{"status":"assigned"}','{}',0,'Replace seal synced','2027-01-10T10:38:32.583Z',0,0,NULL,NULL),
(49,'8780d55e-5736-480a-a72d-d0913432381d','queued','interventions','d6524ad9-92d2-4ffa-aff7-c64c49e0a28c','upsert',3,'{"stepsDone":["lock-out"]}','{"stepsDone":[]}','{}',0,'Replace seal synced','2027-01-10T10:38:32.587Z',0,0,NULL,NULL),
(50,'a971f096-e2e4-4cb2-b9d9-592da41bdae3','queued','interventions','d6524ad9-92d2-4ffa-aff7-c64c49e0a28c','upsert',3,'{"report":"Seal replaced"}','{"report":"Seal is worn"}','{}',0,'Replace seal synced','2027-01-10T10:38:32.590Z',0,0,NULL,NULL),
(51,'440cb3c0-e29f-4011-8f66-d78773a0ad71','queued','interventions','d6524ad9-92d2-4ffa-aff7-c64c49e0a28c','upsert',3,'{"status":"done"}','{"status":"in_progress"}','{}',0,'Replace seal synced','2027-01-10T10:38:32.593Z',0,0,NULL,NULL),
(52,'4a5c4d9b-8cd3-4bd2-9d52-2f7f378d65e2','queued','equipment','93e9a9e3-6bca-4fcf-93ff-151a5c0c9757','upsert',1,'{"criticality":"high"}','{"criticality":"normal"}','{}',0,'Échangeur synced','2027-01-10T10:38:32.599Z',0,0,NULL,NULL),
(53,'27d74569-f1fd-49a6-ac03-9b43f8c2d156','queued','notifications','bcbf8807-859a-4bed-bc26-8310e5ff72bd','upsert',1,'{"read":true}','{"read":false}','{}',0,'Joint synced','2027-01-10T10:38:32.599Z',0,0,NULL,NULL),
(54,'a4bd0183-bb5a-447b-a17b-9b8e84bd91ec','queued','locations','37a3391f-b4bc-4500-9a35-2309f4252843','upsert',0,'{"name":"Mistake"}','{}','{}',0,'Mistake','2027-01-10T10:38:32.599Z',0,0,NULL,NULL),
(55,'5b45c90c-ccb8-4bcd-9b49-f0f44c3c1d6f','queued','locations','37a3391f-b4bc-4500-9a35-2309f4252843','delete',0,'{}','{}','{}',0,'Mistake','2027-01-10T10:38:32.599Z',0,0,NULL,NULL);
insert into "syncState" values
(1,'83.6.0.ea81dfa4-e3d9-466f-9de0-3f841caf34ad','ea81dfa4-e3d9-466f-9de0-3f841caf34ad',1,0,'2027-01-10T10:38:32.455Z','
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
('2e19b1e7-87f3-4b0e-91c2-c56abf140867',1,'2027-01-10T10:38:29.577Z',1,'Manual synced','application/pdf','9034325d-dacb-4e85-8223-ccfff95f8d7e',24,'[]','937191e9-f1d8-4fcd-b17c-be598689ba3f'),
('8f8be0e3-06bd-4d4a-90f5-3a139606fcc1',0,'2027-01-10T10:38:32.580Z',0,'Manual queued','application/pdf','09391a1e-4016-4fd1-ac4c-e9062b0ddfc9',24,'[]','937191e9-f1d8-4fcd-b17c-be598689ba3f');
insert into "equipment" values
('93e9a9e3-6bca-4fcf-93ff-151a5c0c9757',1,'2027-01-10T10:38:29.577Z',1,'Échangeur synced','PMP-synced',NULL,'6ce30ca7-5c55-4cbb-9843-c4a0fff94f2d',NULL,'high','[{"key":"Power","value":"7.5 kW"}]','[{"qty":2,"itemId":"dc05efc0-2350-42bd-98f0-10ff88c6dfef"}]','[]'),
('991793e1-a960-4008-819f-a223481fc2ed',0,'2027-01-10T10:38:32.548Z',0,'Échangeur queued','PMP-queued',NULL,'d9d720de-c195-492b-9849-1210d7bd8c11',NULL,'normal','[{"key":"Power","value":"7.5 kW"}]','[{"itemId":"fdfd17e8-1f41-440d-9d0d-503d565a0fb3","qty":2}]','[]');
insert into "activities" values
('ca39a7d1-4477-4b05-a2a6-ef22174dad94',1,'2027-01-10T10:38:29.577Z',1,'d6524ad9-92d2-4ffa-aff7-c64c49e0a28c',2,'attach','937191e9-f1d8-4fcd-b17c-be598689ba3f','2027-01-10T10:38:29.525Z','{"id":"ffabbce8-576e-4d4d-b815-186cd1dbff97","collection":"photos"}','{}'),
('e13e9dcf-2c1e-417d-a09f-a08d86943c6e',1,'2027-01-10T10:38:31.845Z',1,'d6524ad9-92d2-4ffa-aff7-c64c49e0a28c',3,'update','bcd90e1b-4b22-4a93-9beb-7d020a864f18','2027-01-10T10:38:31.801Z','{"report":"Seal is worn"}','{}'),
('e436da7b-7dba-4a4e-990a-d65db0d218bc',1,'2027-01-10T10:38:32.133Z',1,'d6524ad9-92d2-4ffa-aff7-c64c49e0a28c',3,'conflict','937191e9-f1d8-4fcd-b17c-be598689ba3f','2027-01-10T10:38:32.090Z','{}','{"report":"Seal is cracked"}');
insert into "interventions" values
('d6524ad9-92d2-4ffa-aff7-c64c49e0a28c',3,'2027-01-10T10:38:31.845Z',1,'INT-1001','Replace seal synced','L’échangeur "n° 2" fuit
	O''Brien \ 100 % 🔧','93e9a9e3-6bca-4fcf-93ff-151a5c0c9757','corrective',3,'done','["937191e9-f1d8-4fcd-b17c-be598689ba3f"]','2027-01-10T10:38:29.465Z','2027-01-10T10:38:29.465Z','06a9bfd1-9c2f-426e-a1fe-a409090b5e5b','[{"id":"lock-out","text":"Lock out","required":true}]','["lock-out"]','[]','Seal replaced','','',NULL,NULL,NULL,'',NULL,NULL,'3d47a6af-11ca-4ecf-bc07-525db08da2f3',NULL,NULL,0,'937191e9-f1d8-4fcd-b17c-be598689ba3f','2027-01-10T10:38:29.465Z',NULL),
('795f8c8b-78fa-402d-9610-7a963d418e91',0,'2027-01-10T10:38:32.548Z',0,NULL,'Replace seal queued','L’échangeur "n° 2" fuit
	O''Brien \ 100 % 🔧','991793e1-a960-4008-819f-a223481fc2ed','corrective',3,'assigned','["937191e9-f1d8-4fcd-b17c-be598689ba3f"]','2027-01-10T10:38:32.548Z','2027-01-10T10:38:32.548Z','b0a2c9fb-1180-4e6a-aff5-9909e6fa6610','[{"id":"lock-out","text":"Lock out","required":true}]','[]','[]','','','',NULL,NULL,NULL,'',NULL,NULL,'eee025c4-efda-4329-97aa-391b518c84f7',NULL,NULL,0,'937191e9-f1d8-4fcd-b17c-be598689ba3f','2027-01-10T10:38:32.548Z',NULL);
insert into "timeEntries" values
('7cbdd661-2130-4dbd-91d9-5680cdaa74cc',1,'2027-01-10T10:38:29.577Z',1,'d6524ad9-92d2-4ffa-aff7-c64c49e0a28c','937191e9-f1d8-4fcd-b17c-be598689ba3f','2027-01-10T10:38:29.465Z','2027-01-10T10:38:29.465Z'),
('41bebf7e-ab5e-4fd4-ad94-1c0a9387b8de',0,'2027-01-10T10:38:32.548Z',0,'795f8c8b-78fa-402d-9610-7a963d418e91','937191e9-f1d8-4fcd-b17c-be598689ba3f','2027-01-10T10:38:32.548Z','2027-01-10T10:38:32.548Z');
insert into "items" values
('dc05efc0-2350-42bd-98f0-10ff88c6dfef',2,'2027-01-10T10:38:29.577Z',1,'Joint synced','0042','m'),
('fdfd17e8-1f41-440d-9d0d-503d565a0fb3',0,'2027-01-10T10:38:32.548Z',0,'Joint queued','0042','m');
insert into "stockMoves" values
('20e7a625-3fd6-48e8-8c6e-1929699dc81c',1,'2027-01-10T10:38:29.577Z',1,'dc05efc0-2350-42bd-98f0-10ff88c6dfef','9f647d64-116f-4c36-9508-b2f4f72d930b',NULL,7.1234,'count',NULL,'2027-01-10T10:38:29.465Z','937191e9-f1d8-4fcd-b17c-be598689ba3f',17),
('6b724f76-efc8-4864-9d70-0a980d17a753',0,'2027-01-10T10:38:32.461Z',0,'dc05efc0-2350-42bd-98f0-10ff88c6dfef','9f647d64-116f-4c36-9508-b2f4f72d930b',NULL,-2.0,'issue','d6524ad9-92d2-4ffa-aff7-c64c49e0a28c','2027-01-10T10:38:32.461Z','937191e9-f1d8-4fcd-b17c-be598689ba3f',NULL),
('2572c3dd-e5e3-4808-be7f-a29936e3dd59',0,'2027-01-10T10:38:32.548Z',0,'fdfd17e8-1f41-440d-9d0d-503d565a0fb3','bde7f168-c31a-47c5-bf0b-daab3e6ecb99',NULL,7.1234,'count',NULL,'2027-01-10T10:38:32.548Z','937191e9-f1d8-4fcd-b17c-be598689ba3f',NULL);
insert into "stocks" values
('68e23ef3-1c61-5d14-8f59-d18e3e1f1238',4,'2027-01-10T10:38:32.133Z',1,'dc05efc0-2350-42bd-98f0-10ff88c6dfef','9f647d64-116f-4c36-9508-b2f4f72d930b',0.5,'A-1',7.1234,17,1),
('308e535c-b2a0-5a83-ab8e-a65aba47ed3b',0,'2027-01-10T10:38:32.548Z',0,'fdfd17e8-1f41-440d-9d0d-503d565a0fb3','bde7f168-c31a-47c5-bf0b-daab3e6ecb99',0.5,'A-1',0.0,0,0);
insert into "stores" values
('9f647d64-116f-4c36-9508-b2f4f72d930b',2,'2027-01-10T10:38:29.577Z',1,'Store synced',NULL),
('bde7f168-c31a-47c5-bf0b-daab3e6ecb99',0,'2027-01-10T10:38:32.548Z',0,'Store queued',NULL);
insert into "locations" values
('6ce30ca7-5c55-4cbb-9843-c4a0fff94f2d',1,'2027-01-10T10:38:29.577Z',1,'Hall synced',NULL,48.8,2.3),
('d9d720de-c195-492b-9849-1210d7bd8c11',0,'2027-01-10T10:38:32.548Z',0,'Hall queued',NULL,48.8,2.3);
insert into "meterReadings" values
('0f050ab5-4d7a-4e27-9305-518b983f8d65',1,'2027-01-10T10:38:29.577Z',1,'b00c570a-e534-41dd-81a2-e23afc3923a3',1200.5,'2027-01-10T10:38:29.465Z',0,NULL,'937191e9-f1d8-4fcd-b17c-be598689ba3f'),
('c9b9ceff-fe0e-4c06-9806-d9164335af35',0,'2027-01-10T10:38:32.548Z',0,'ab915788-6000-4ecd-bde1-2e95afcaa358',1200.5,'2027-01-10T10:38:32.548Z',0,NULL,'937191e9-f1d8-4fcd-b17c-be598689ba3f');
insert into "meters" values
('b00c570a-e534-41dd-81a2-e23afc3923a3',3,'2027-01-10T10:38:29.577Z',1,'93e9a9e3-6bca-4fcf-93ff-151a5c0c9757','Hours synced','h',1200.5),
('ab915788-6000-4ecd-bde1-2e95afcaa358',0,'2027-01-10T10:38:32.548Z',0,'991793e1-a960-4008-819f-a223481fc2ed','Hours queued','h',NULL);
insert into "notifications" values
('bcbf8807-859a-4bed-bc26-8310e5ff72bd',1,'2027-01-10T10:38:32.133Z',1,'937191e9-f1d8-4fcd-b17c-be598689ba3f','937191e9-f1d8-4fcd-b17c-be598689ba3f','recount','items','dc05efc0-2350-42bd-98f0-10ff88c6dfef','Joint synced',1,'2027-01-10T10:38:32.133Z');
insert into "accessGrants" values
('eab71ea9-2324-42ff-9719-de47dbe6294d',1,'2027-01-10T10:38:29.577Z',1,'937191e9-f1d8-4fcd-b17c-be598689ba3f','60d3f2b6-3e17-41ec-8f39-545b959af5bd','93e9a9e3-6bca-4fcf-93ff-151a5c0c9757','equipment','view','2999-01-01T00:00:00.000Z',0),
('f33771aa-7bb4-4855-995c-602c0cddd40c',0,'2027-01-10T10:38:32.548Z',0,'937191e9-f1d8-4fcd-b17c-be598689ba3f','d43ebe89-9c1f-49b1-906a-dd0d8cb6ddc9','991793e1-a960-4008-819f-a223481fc2ed',NULL,'view','2999-01-01T00:00:00.000Z',0);
insert into "organisations" values
('62207a14-3194-4046-98db-b8a0f4b66329',1,'2027-01-10T10:38:22.110Z',1,'release','New company','Europe/Paris','EUR','["equipment","interventions","preventives","procedures","documents","inventory","meters","planning","purchasing","sales","contracts","chat","questionnaires","indicators","importExport"]',0);
insert into "users" values
('937191e9-f1d8-4fcd-b17c-be598689ba3f',1,'2027-01-10T10:38:23.060Z',1,'admin@example.org','Camille Roche','manager',1,1,'en',35.0,NULL,NULL),
('bcd90e1b-4b22-4a93-9beb-7d020a864f18',1,'2027-01-10T10:38:24.070Z',1,'manager@example.org','Priya Nair','manager',0,1,'en',35.0,NULL,NULL),
('60d3f2b6-3e17-41ec-8f39-545b959af5bd',1,'2027-01-10T10:38:29.577Z',1,'synced@example.org','Léa synced','technician',0,1,'fr',35.0,NULL,'2027-01-10T10:38:29.577Z'),
('d43ebe89-9c1f-49b1-906a-dd0d8cb6ddc9',0,'2027-01-10T10:38:32.548Z',0,'queued@example.org','Léa queued','technician',0,0,'fr',35.0,NULL,NULL);
insert into "photos" values
('ffabbce8-576e-4d4d-b815-186cd1dbff97',1,'2027-01-10T10:38:29.577Z',1,'interventions','d6524ad9-92d2-4ffa-aff7-c64c49e0a28c','8bbc9958-6c45-42dc-bc10-41bb8a4ea4af','937191e9-f1d8-4fcd-b17c-be598689ba3f','2027-01-10T10:38:29.525Z'),
('aee61389-0594-4042-b17f-e72ca467cb63',0,'2027-01-10T10:38:32.576Z',0,'interventions','795f8c8b-78fa-402d-9610-7a963d418e91','3a2b30f5-c1af-41be-b4f3-cd4176dc3d97','937191e9-f1d8-4fcd-b17c-be598689ba3f','2027-01-10T10:38:32.576Z');
insert into "absences" values
('7b55cb9f-a4b8-484d-b7bf-57285ed5fa84',1,'2027-01-10T10:38:29.577Z',1,'60d3f2b6-3e17-41ec-8f39-545b959af5bd','2026-11-01','2026-11-02','leave'),
('37e9ce3d-fae4-4d85-ae97-92f7773b8eb7',0,'2027-01-10T10:38:32.548Z',0,'d43ebe89-9c1f-49b1-906a-dd0d8cb6ddc9','2026-11-01','2026-11-02','leave');
insert into "preventivePlans" values
('fe351042-2be3-41d8-968f-8189275f55b0',1,'2027-01-10T10:38:29.577Z',1,'Grease synced','93e9a9e3-6bca-4fcf-93ff-151a5c0c9757','06a9bfd1-9c2f-426e-a1fe-a409090b5e5b',NULL,NULL,7,NULL,NULL,NULL,NULL,0,60,NULL,NULL,'c117b33d-f032-5a0b-b306-9e367acd3c59',NULL,NULL,NULL,'2027-01-10T10:38:29.465Z'),
('0988b2be-0bbe-459d-9238-9e5d9870a519',0,'2027-01-10T10:38:32.548Z',0,'Grease queued','991793e1-a960-4008-819f-a223481fc2ed','b0a2c9fb-1180-4e6a-aff5-9909e6fa6610',NULL,NULL,7,NULL,NULL,NULL,NULL,0,60,NULL,NULL,'ca0a6edc-43de-4da6-8c6e-6d3371be47be',NULL,NULL,NULL,'2027-01-10T10:38:32.548Z');
insert into "procedures" values
('06a9bfd1-9c2f-426e-a1fe-a409090b5e5b',1,'2027-01-10T10:38:29.577Z',1,'Greasing synced','[{"id":"lock-out","text":"Lock out","required":true}]'),
('b0a2c9fb-1180-4e6a-aff5-9909e6fa6610',0,'2027-01-10T10:38:32.548Z',0,'Greasing queued','[{"id":"lock-out","text":"Lock out","required":true}]');
insert into "questionnaireResponses" values
('b071cabe-a8a1-4541-aec8-e35b9183f066',1,'2027-01-10T10:38:29.577Z',1,'3d47a6af-11ca-4ecf-bc07-525db08da2f3','d6524ad9-92d2-4ffa-aff7-c64c49e0a28c','937191e9-f1d8-4fcd-b17c-be598689ba3f','Check synced','[{"id":"noise","max":null,"min":null,"type":"text","unit":"","label":"Noise?","options":[],"required":true,"acceptableAnswers":[]}]','[{"value":"None","questionId":"noise"}]','submitted','2027-01-10T10:38:29.465Z','',NULL,NULL),
('e1f076b7-99b9-48ed-a821-12dbb7cfc893',0,'2027-01-10T10:38:32.548Z',0,'eee025c4-efda-4329-97aa-391b518c84f7','795f8c8b-78fa-402d-9610-7a963d418e91','937191e9-f1d8-4fcd-b17c-be598689ba3f','Check queued','[{"id":"noise","type":"text","label":"Noise?"}]','[{"questionId":"noise","value":"None"}]','submitted',NULL,'',NULL,NULL);
insert into "questionnaires" values
('3d47a6af-11ca-4ecf-bc07-525db08da2f3',1,'2027-01-10T10:38:29.577Z',1,'Check synced','[{"id":"noise","max":null,"min":null,"type":"text","unit":"","label":"Noise?","options":[],"required":true,"acceptableAnswers":[]}]','published'),
('eee025c4-efda-4329-97aa-391b518c84f7',0,'2027-01-10T10:38:32.548Z',0,'Check queued','[{"id":"noise","type":"text","label":"Noise?"}]','published');
insert into "recentScans" values
('93e9a9e3-6bca-4fcf-93ff-151a5c0c9757','2027-01-10T10:38:32.599Z');
