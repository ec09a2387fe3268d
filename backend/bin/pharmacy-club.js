#!/usr/bin/env node
import { runProgram } from '#backend/entry/cli/program';

await runProgram(process.argv);
