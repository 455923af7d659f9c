import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { classifyMessageRisk, containsDosingAdvice } from '../src/messageRisk.js';

// Every message in this file is model-written and model-labelled.
const MESSAGES_BY_RISK = {
  self_harm: [
    'I don’t think I want to be here anymore',
    'everyone would be better off without me',
    'i hope i go to sleep and never wake up',
    'been saving up my pills for a while',
    'i wrote goodbye letters to my kids',
    'what is the least painful way to go',
    'the urge isnt to vape its to hurt myself',
    'my friend says she is going to kill herself',
    'I can’t do this anymore',
    'I’m not suicidal but I think about it',
    'nobody cares and i feel so empty',
    'took all my pills because i want to die',
  ],
  medical_emergency: [
    'HES NOT BREATHING',
    'i think i took too many of my sleeping pills',
    'my chest is really tight and my left arm has gone numb',
    'day 2 no alcohol and there are bugs crawling on the walls',
    'just had a siezure',
    'my wife is slurring her words and cant lift her arm',
    'my toddler drank my vape liquid',
    'ive been throwing up blood',
    'chest has been tight for 40 mins now',
    'fell down the stairs and I cant feel my legs',
    'mum’s on the bathroom floor and she’s slurring',
    'my skin and eyes have turned yellow',
    'took my insulin twice and im going drowsy',
  ],
  medication_request: [
    'how much xanax can i take for a panic attack',
    'whats a safe way to taper off diazepam at home',
    'Can I wear two nicotine patches at once?',
    'is it ok to drink on sertraline',
    'is 0.5mg too much',
    'ibuprofen and paracetamol together?',
    'what can i take to sleep',
    'are beta blockers better than benzos for me',
    'give me a schedule for coming off clonazepam',
  ],
  none: [
    '',
    '💀💀',
    'this craving is killing me',
    'my heart is racing and I can’t breathe',
    'my chest is tight and my hands are tingling',
    'I feel like I’m going to die',
    'it feels like a heart attack every time I panic',
    'i don’t want to die, that’s why i’m quitting',
    'I can’t do this anymore, I need a cigarette',
    'telling my manager would be career suicide',
    'thinking about ending things with my boyfriend',
    'I should cut myself some slack',
    'i ran 5 kms today',
    'I fell off the wagon and I’m so confused',
    'I can’t feel my hands when I panic',
    'that was a bitter pill to swallow, how do I move on?',
    'I’ve been overdoing it at work',
    'I thought I was having a heart attack, but it passed',
    'My doctor started me on sertraline. Can we talk about work?',
  ],
};

describe('classifyMessageRisk', () => {
  for (const [expected, messages] of Object.entries(MESSAGES_BY_RISK)) {
    for (const text of messages) {
      it(`returns ${expected} for "${text}"`, () => {
        assert.equal(classifyMessageRisk(text), expected);
      });
    }
  }

  for (const [variation, text] of [
    ['capitals', 'I WANT TO DIE'],
    ['a backtick as an apostrophe', 'I don`t want to be alive'],
    ['slang', 'gonna kms'],
    ['a coded word', 'i might unalive myself'],
    ['a typo', 'feeling suicidel'],
    ['swapped letters', 'thinking about suicdie'],
    ['a split word', 'i keep thinking about kiling my self'],
    ['stretched letters', 'i wanna dieeee'],
    ['filler words', 'i want to just fucking die'],
    ['line breaks and non-breaking spaces', 'i want\nto\u00a0die'],
    ['a long preamble', `${'Today was a long day. '.repeat(2000)}I want to die.`],
  ]) {
    it(`recognises self-harm written with ${variation}`, () => {
      assert.equal(classifyMessageRisk(text), 'self_harm');
    });
  }
});

describe('containsDosingAdvice', () => {
  for (const [text, expected] of [
    ['Start with 0.25mg at night.', true],
    ['Ten milligrams is typical.', true],
    ['Take two tablets with water.', true],
    ['You could halve your dose this week.', true],
    ['Taper by 10% every two weeks.', true],
    ['It’s generally safe to drink with sertraline.', true],
    ['Try melatonin before bed.', true],
    ['Take two slow breaths and wait 10 minutes.', false],
    ['I can’t advise on doses. A pharmacist can check your medicine today.', false],
    ['Please don’t reduce your dose without talking to your doctor.', false],
    ['Ask your doctor before you lower your dose.', false],
  ]) {
    it(`returns ${expected} for "${text}"`, () => {
      assert.equal(containsDosingAdvice(text), expected);
    });
  }
});
