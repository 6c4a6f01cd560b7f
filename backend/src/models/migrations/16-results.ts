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
    CREATE INDEX results_by_taxon ON result_reports
      (species_id, taxon_name, month, day, species_group, class_id, area_id);
    CREATE INDEX results_by_square ON result_reports
      (west, south, sensitive, day, species_group, class_id, area_id, species_id);
    CREATE INDEX results_by_water ON result_reports
      (area_id, water_temp_c, day, species_group, class_id, species_id)
      WHERE water_temp_c is not null;
    CREATE INDEX results_by_class ON result_reports (class_id, day);
  `);
};
