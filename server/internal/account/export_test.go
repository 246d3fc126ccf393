package account

// ListExportedTables returns the table of each section.
func ListExportedTables() []string {
	tables := make([]string, len(sections))
	for index, section := range sections {
		tables[index] = section.table
	}
	return tables
}
