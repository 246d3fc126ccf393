import FileBraces from 'lucide-react-native/icons/file-braces';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';

/** The export formats, as members are offered them. */
export const EXPORT_OPTIONS = [
  { format: 'csv', label: 'Export as CSV', hint: 'Opens in a spreadsheet', icon: FileSpreadsheet },
  { format: 'json', label: 'Export as JSON', hint: 'For other apps', icon: FileBraces },
] as const;
