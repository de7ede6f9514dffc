import { buildApp } from '../../../dev/host/buildApp';

void buildApp({ outDir: process.argv[2] });
