// The semicolon is the Greek question mark.
export const layouts = {
  standard: {
    rows: ['; ς ε ρ τ υ θ ι ο π', 'α σ δ φ γ η ξ κ λ', 'ζ χ ψ ω β ν μ'],
    more: { ';': ':', α: 'ά', ε: 'έ', η: 'ή', ι: 'ί ϊ ΐ', ο: 'ό', υ: 'ύ ϋ ΰ', ω: 'ώ' },
    upper: { ς: 'ς', ΐ: 'Ϊ́', ΰ: 'Ϋ́' },
    punctuation: "; ! · : ' « » …",
    currency: '€',
  },
};
