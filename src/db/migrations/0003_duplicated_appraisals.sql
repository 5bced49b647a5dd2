CREATE TABLE `duplicated_appraisals` (
	`appraisal_id` text PRIMARY KEY NOT NULL
);

CREATE TRIGGER transactions_detect_duplicate AFTER INSERT ON transactions
WHEN NEW.status = 'completed' AND EXISTS (
  SELECT 1 FROM transactions WHERE appraisal_id = NEW.appraisal_id AND id <> NEW.id AND status = 'completed'
)
BEGIN INSERT INTO duplicated_appraisals (appraisal_id) VALUES (NEW.appraisal_id) ON CONFLICT DO NOTHING; END;
