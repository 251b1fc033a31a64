import { getActionText } from '@boresight/mobile/src/constants/troubleshooting/actions';
import { SYMPTOMS } from '@boresight/mobile/src/constants/troubleshooting/symptoms';
import { html, type SafeHtml } from '@boresight/mobile/src/domain/print/html';
import {
  isDecision,
  listRemedies,
  listTreeNodes,
} from '@boresight/mobile/src/domain/support/troubleshootingTree';
import type {
  Decision,
  Remedy,
  Symptom,
  TreeNode,
} from '@boresight/mobile/src/types/troubleshooting.types';
import { renderBlock, type Chapter } from './guideChapters';

const DECISIONS = listTreeNodes().filter(isDecision);
const REMEDIES = listRemedies();

function getNodeLabel(node: TreeNode): string {
  return isDecision(node) ? `Q${DECISIONS.indexOf(node) + 1}` : `R${REMEDIES.indexOf(node) + 1}`;
}

function renderLinkCell(node: TreeNode): SafeHtml {
  const label = getNodeLabel(node);
  return html`<td class="narrow"><a class="reference" href="#${label}">${label}</a></td>`;
}

function renderSymptomRow({ title, root }: Symptom): SafeHtml {
  return html`<tr>
    <td>${title}</td>
    ${renderLinkCell(root)}
  </tr>`;
}

function renderDecisionRow(decision: Decision): SafeHtml {
  const { question, yes, no } = decision;
  const label = getNodeLabel(decision);
  return html`<tr id="${label}">
    <th>${label}</th>
    <td>
      ${question.text}
      <p class="caption">${question.hint}</p>
    </td>
    ${[yes, no].map(renderLinkCell)}
  </tr>`;
}

function renderRemedy(remedy: Remedy): SafeHtml {
  const label = getNodeLabel(remedy);
  return renderBlock(
    html`<h3 id="${label}"><span class="reference">${label}</span> ${remedy.title}</h3>
      <p class="secondary">${remedy.cause}</p>
      <ol>
        ${remedy.steps.map((step) => html`<li>${step}</li>`)}
      </ol>
      <p>In Boresight: <strong>${getActionText(remedy.actions[0]).label}</strong></p>`,
  );
}

export function listTroubleshootingChapters(): Chapter[] {
  return [
    {
      title: 'Troubleshooting: symptoms',
      body: html`<p>
          Find the symptom, then follow its questions (Q) to a remedy (R). In the app, live readings
          answer many of them for you.
        </p>
        <table>
          ${Object.values(SYMPTOMS).map(renderSymptomRow)}
        </table>`,
    },
    {
      title: 'Troubleshooting: questions',
      body: html`<table>
        <thead>
          <tr>
            <th class="narrow"></th>
            <th>Question</th>
            <th class="narrow">Yes</th>
            <th class="narrow">No</th>
          </tr>
        </thead>
        ${DECISIONS.map(renderDecisionRow)}
      </table>`,
    },
    { title: 'Troubleshooting: remedies', body: REMEDIES.map(renderRemedy) },
  ];
}
