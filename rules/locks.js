export function isPlayable(topic, fullUnlocked) {
  return topic.freeInLite || fullUnlocked;
}

export function playableTopics(topics, fullUnlocked) {
  return topics.filter((topic) => isPlayable(topic, fullUnlocked));
}

export function lockedTopics(topics, fullUnlocked) {
  return topics.filter((topic) => !isPlayable(topic, fullUnlocked));
}
