DROP TABLE records;
DROP TABLE stores;
