-- An index matches only a prefix, so a name is also indexed from its second and its last word.
ALTER TABLE users
    ADD COLUMN name_from_second_word VARCHAR(100)
        AS (SUBSTRING(name, LOCATE(' ', name) + 1)) STORED,
    ADD COLUMN name_last_word VARCHAR(100) AS (SUBSTRING_INDEX(name, ' ', -1)) STORED,
    ADD KEY users_name (name),
    ADD KEY users_name_from_second_word (name_from_second_word),
    ADD KEY users_name_last_word (name_last_word);
