import type { Step } from './step';

export const results: Step = (client) => {
  client.exec(`
    CREATE TABLE result_reports (
      id text PRIMARY KEY NOT NULL,
      species_id text,
      taxon_name text,
      species_group text,
      class_id text,
      area_id text,
      month text NOT NULL,
      day text NOT NULL,
      west real NOT NULL,
      south real NOT NULL,
      sensitive integer NOT NULL,
      water_temp_c real
    );
    CREATE TABLE result_months (month text PRIMARY KEY NOT NULL, lists text, numbers blob);
    CREATE INDEX results_by_month ON result_reports (month);
    CREATE INDEX results_by_class ON result_reports (class_id, day);
  `);
};
