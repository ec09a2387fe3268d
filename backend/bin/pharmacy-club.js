#!/usr/bin/env node
import { runProgram } from '#backend/cli/program';

await runProgram(process.argv);
