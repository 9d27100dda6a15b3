import { describe } from 'node:test';
import { checkAndroidProject } from '@/scripts/prebuild/check-android';
import { checkIosProject } from '@/scripts/prebuild/check-ios';
import { generateProject } from '@/scripts/prebuild/generated-project';

const project = generateProject();

describe('the generated Android project', () => checkAndroidProject(project));
describe('the generated iOS project', () => checkIosProject(project));
