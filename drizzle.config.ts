import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  schema: './lib/database/tables',
  out: './lib/database/migrations',
});
