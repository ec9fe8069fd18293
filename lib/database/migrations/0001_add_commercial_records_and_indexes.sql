CREATE TABLE `attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`rev` integer NOT NULL,
	`updatedAt` text NOT NULL,
	`epoch` integer DEFAULT 0 NOT NULL,
	`parentType` text NOT NULL,
	`parentId` text NOT NULL,
	`name` text NOT NULL,
	`mime` text NOT NULL,
	`fileKey` text NOT NULL,
	`size` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `attachments_parentId` ON `attachments` (`parentId`);--> statement-breakpoint
CREATE TABLE `contracts` (
	`id` text PRIMARY KEY NOT NULL,
	`rev` integer NOT NULL,
	`updatedAt` text NOT NULL,
	`epoch` integer DEFAULT 0 NOT NULL,
	`partyType` text NOT NULL,
	`partyId` text NOT NULL,
	`title` text DEFAULT '' NOT NULL,
	`reference` text DEFAULT '' NOT NULL,
	`notes` text DEFAULT '' NOT NULL,
	`start` text NOT NULL,
	`end` text NOT NULL,
	`noticeDays` integer DEFAULT 30 NOT NULL,
	`equipmentIds` text DEFAULT '[]' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `contracts_partyId` ON `contracts` (`partyId`);--> statement-breakpoint
CREATE TABLE `refusedIssues` (
	`id` text PRIMARY KEY NOT NULL,
	`rev` integer NOT NULL,
	`updatedAt` text NOT NULL,
	`epoch` integer DEFAULT 0 NOT NULL,
	`moveId` text NOT NULL,
	`interventionId` text NOT NULL,
	`itemId` text NOT NULL,
	`storeId` text NOT NULL,
	`qty` real NOT NULL,
	`at` text NOT NULL,
	`userId` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `customers` (
	`id` text PRIMARY KEY NOT NULL,
	`rev` integer NOT NULL,
	`updatedAt` text NOT NULL,
	`epoch` integer DEFAULT 0 NOT NULL,
	`name` text NOT NULL,
	`contact` text DEFAULT '' NOT NULL,
	`email` text DEFAULT '' NOT NULL,
	`phone` text DEFAULT '' NOT NULL,
	`address` text DEFAULT '' NOT NULL,
	`notes` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `customers_name` ON `customers` ("name" collate nocase);--> statement-breakpoint
CREATE TABLE `suppliers` (
	`id` text PRIMARY KEY NOT NULL,
	`rev` integer NOT NULL,
	`updatedAt` text NOT NULL,
	`epoch` integer DEFAULT 0 NOT NULL,
	`name` text NOT NULL,
	`contact` text DEFAULT '' NOT NULL,
	`email` text DEFAULT '' NOT NULL,
	`phone` text DEFAULT '' NOT NULL,
	`address` text DEFAULT '' NOT NULL,
	`notes` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `suppliers_name` ON `suppliers` ("name" collate nocase);--> statement-breakpoint
CREATE TABLE `hourlyRates` (
	`id` text PRIMARY KEY NOT NULL,
	`rev` integer NOT NULL,
	`updatedAt` text NOT NULL,
	`epoch` integer DEFAULT 0 NOT NULL,
	`cost` real,
	`salePrice` real,
	`userId` text
);
--> statement-breakpoint
CREATE TABLE `itemPrices` (
	`id` text PRIMARY KEY NOT NULL,
	`rev` integer NOT NULL,
	`updatedAt` text NOT NULL,
	`epoch` integer DEFAULT 0 NOT NULL,
	`cost` real,
	`salePrice` real,
	`itemId` text NOT NULL,
	`supplierId` text
);
--> statement-breakpoint
CREATE INDEX `itemPrices_itemId` ON `itemPrices` (`itemId`);--> statement-breakpoint
CREATE TABLE `invoices` (
	`id` text PRIMARY KEY NOT NULL,
	`rev` integer NOT NULL,
	`updatedAt` text NOT NULL,
	`epoch` integer DEFAULT 0 NOT NULL,
	`partyType` text NOT NULL,
	`partyId` text NOT NULL,
	`title` text DEFAULT '' NOT NULL,
	`reference` text DEFAULT '' NOT NULL,
	`notes` text DEFAULT '' NOT NULL,
	`number` text,
	`date` text NOT NULL,
	`dueDate` text,
	`status` text DEFAULT 'draft' NOT NULL,
	`lines` text DEFAULT '[]' NOT NULL,
	`total` real DEFAULT 0 NOT NULL,
	`interventionId` text,
	`quoteId` text,
	`orderId` text,
	`receivedLineIds` text DEFAULT '[]' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `invoices_date` ON `invoices` (`date`);--> statement-breakpoint
CREATE INDEX `invoices_partyId` ON `invoices` (`partyId`,`date`);--> statement-breakpoint
CREATE INDEX `invoices_interventionId` ON `invoices` (`interventionId`);--> statement-breakpoint
CREATE INDEX `invoices_status` ON `invoices` (`status`,`date`);--> statement-breakpoint
CREATE INDEX `invoices_quoteId` ON `invoices` (`quoteId`);--> statement-breakpoint
CREATE INDEX `invoices_orderId` ON `invoices` (`orderId`);--> statement-breakpoint
CREATE TABLE `orders` (
	`id` text PRIMARY KEY NOT NULL,
	`rev` integer NOT NULL,
	`updatedAt` text NOT NULL,
	`epoch` integer DEFAULT 0 NOT NULL,
	`partyType` text NOT NULL,
	`partyId` text NOT NULL,
	`title` text DEFAULT '' NOT NULL,
	`reference` text DEFAULT '' NOT NULL,
	`notes` text DEFAULT '' NOT NULL,
	`number` text,
	`date` text NOT NULL,
	`dueDate` text,
	`status` text DEFAULT 'draft' NOT NULL,
	`lines` text DEFAULT '[]' NOT NULL,
	`total` real DEFAULT 0 NOT NULL,
	`interventionId` text,
	`quoteId` text,
	`orderId` text,
	`receivedLineIds` text DEFAULT '[]' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `orders_date` ON `orders` (`date`);--> statement-breakpoint
CREATE INDEX `orders_partyId` ON `orders` (`partyId`,`date`);--> statement-breakpoint
CREATE INDEX `orders_interventionId` ON `orders` (`interventionId`);--> statement-breakpoint
CREATE INDEX `orders_status` ON `orders` (`status`,`date`);--> statement-breakpoint
CREATE INDEX `orders_quoteId` ON `orders` (`quoteId`);--> statement-breakpoint
CREATE INDEX `orders_orderId` ON `orders` (`orderId`);--> statement-breakpoint
CREATE TABLE `quotes` (
	`id` text PRIMARY KEY NOT NULL,
	`rev` integer NOT NULL,
	`updatedAt` text NOT NULL,
	`epoch` integer DEFAULT 0 NOT NULL,
	`partyType` text NOT NULL,
	`partyId` text NOT NULL,
	`title` text DEFAULT '' NOT NULL,
	`reference` text DEFAULT '' NOT NULL,
	`notes` text DEFAULT '' NOT NULL,
	`number` text,
	`date` text NOT NULL,
	`dueDate` text,
	`status` text DEFAULT 'draft' NOT NULL,
	`lines` text DEFAULT '[]' NOT NULL,
	`total` real DEFAULT 0 NOT NULL,
	`interventionId` text,
	`quoteId` text,
	`orderId` text,
	`receivedLineIds` text DEFAULT '[]' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `quotes_date` ON `quotes` (`date`);--> statement-breakpoint
CREATE INDEX `quotes_partyId` ON `quotes` (`partyId`,`date`);--> statement-breakpoint
CREATE INDEX `quotes_interventionId` ON `quotes` (`interventionId`);--> statement-breakpoint
CREATE INDEX `quotes_status` ON `quotes` (`status`,`date`);--> statement-breakpoint
CREATE INDEX `quotes_quoteId` ON `quotes` (`quoteId`);--> statement-breakpoint
CREATE INDEX `quotes_orderId` ON `quotes` (`orderId`);--> statement-breakpoint
DROP INDEX `interventions_createdAt`;--> statement-breakpoint
ALTER TABLE `interventions` ADD `customerId` text;--> statement-breakpoint
CREATE INDEX `interventions_createdAt` ON `interventions` (`createdAt`,`assigneeIds`);--> statement-breakpoint
DROP INDEX `timeEntries_interventionId`;--> statement-breakpoint
CREATE INDEX `timeEntries_interventionId` ON `timeEntries` (`interventionId`,`start`,`end`);--> statement-breakpoint
ALTER TABLE `localFiles` ADD `errorCode` text;--> statement-breakpoint
ALTER TABLE `stockMoves` ADD `orderId` text;--> statement-breakpoint
ALTER TABLE `stockMoves` ADD `orderLineId` text;--> statement-breakpoint
ALTER TABLE `stockMoves` ADD `nextMoveId` text;--> statement-breakpoint
CREATE INDEX `stockMoves_orderId` ON `stockMoves` (`orderId`) WHERE "stockMoves"."orderId" is not null;--> statement-breakpoint
CREATE INDEX `equipment_documented` ON `equipment` ("name" collate nocase) WHERE "equipment"."documentIds" != '[]';--> statement-breakpoint
CREATE INDEX `stocks_low` ON `stocks` (`itemId`) WHERE "stocks"."qty" < "stocks"."minQty";--> statement-breakpoint
CREATE INDEX `stocks_needsRecount` ON `stocks` (`itemId`) WHERE "stocks"."needsRecount" = 1;