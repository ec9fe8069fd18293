DROP INDEX `interventions_completedAt`;--> statement-breakpoint
DROP INDEX `interventions_dueDate`;--> statement-breakpoint
DROP INDEX `interventions_downtimeEnd`;--> statement-breakpoint
CREATE INDEX `interventions_completedAt` ON `interventions` (`completedAt`,`type`,`id`);--> statement-breakpoint
CREATE INDEX `interventions_dueDate` ON `interventions` (`dueDate`,`preventivePlanId`,`status`,`completedAt`,`missedCount`) WHERE "interventions"."dueDate" is not null;--> statement-breakpoint
CREATE INDEX `interventions_downtimeEnd` ON `interventions` (`downtimeEnd`,`downtimeStart`,`equipmentId`,`type`,`status`,`failureCause`) WHERE "interventions"."downtimeEnd" is not null;