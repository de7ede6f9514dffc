export interface Folder {
  id: string;
  name: string;
  createdAt: string;
}
