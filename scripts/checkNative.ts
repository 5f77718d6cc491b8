// Checks the phone projects without an SDK. Arguments select checks by name; the default is all.
import { checkAndroidReferences } from './checks/androidReferences';
import { checkAutolinking } from './checks/autolinking';
import { checkBundles } from './checks/bundles';
import { checkCodegen } from './checks/codegen';
import { checkContracts } from './checks/contracts';
import { checkIosReferences } from './checks/iosReferences';
import type { Check } from './checks/projectFiles';
import { checkSyntax } from './checks/syntax';

const CHECKS: Record<string, Check> = {
  syntax: checkSyntax,
  android: checkAndroidReferences,
  ios: checkIosReferences,
  contracts: checkContracts,
  codegen: checkCodegen,
  autolinking: checkAutolinking,
  bundles: checkBundles,
};

async function listProblems(checkName: string): Promise<string[]> {
  const check = CHECKS[checkName];
  if (!check) {
    return [`unknown check; expected one of ${Object.keys(CHECKS).join(', ')}`];
  }
  try {
    return await check(process.cwd());
  } catch (error) {
    return [String(error)];
  }
}

async function runChecks(checkNames: string[]): Promise<void> {
  for (const checkName of checkNames) {
    const problems = await listProblems(checkName);
    console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${checkName}`);
    for (const problem of problems) {
      console.log(`     ${problem}`);
      process.exitCode = 1;
    }
  }
}

const selectedNames = process.argv.slice(2);
runChecks(selectedNames.length > 0 ? selectedNames : Object.keys(CHECKS));
